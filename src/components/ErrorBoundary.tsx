import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CrashReports } from '../services/crashReports/CrashReports';
import { Button, Screen, StateView } from './kit';

interface ErrorBoundaryProps {
  crashReports: CrashReports;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

function ErrorFallback({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView tone="danger" icon="alert-circle-outline" title={t('errors.unexpected')}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </StateView>
    </Screen>
  );
}

/** Sends a render error to `crashReports`. Retrying remounts `children` from the persisted state. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReports.report(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
