import type { ReactElement } from 'react';
import type { Setback } from '../../hooks/projection/useProjection';
import { Button, StateView, type IconName } from '../kit';

interface SetbackViewProps {
  setback: Setback;
}

const ICONS: Partial<Record<Setback['code'], IconName>> = {
  not_generated: 'face-woman-shimmer-outline',
  offline: 'cloud-off-outline',
  generation_refused: 'tune-variant',
  generation_timeout: 'timer-sand-complete',
  consent_required: 'shield-off-outline',
};

export function SetbackView({ setback }: SetbackViewProps): ReactElement {
  const { code, title, advice, action } = setback;
  return (
    <StateView icon={ICONS[code] ?? 'alert-outline'} tone="caution" title={title} message={advice}>
      {action && <Button {...action} />}
    </StateView>
  );
}
