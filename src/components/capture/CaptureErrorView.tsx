import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { CaptureErrorCode } from '../../hooks/capture/useCaptureStatus';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../hooks/useServices';
import { Button, Footer, StateView, type IconName } from '../kit';

interface ErrorViewConfig {
  icon: IconName;
  action: 'openSettings' | 'retry' | 'goBack';
}

const ERROR_VIEW_CONFIGS: Record<CaptureErrorCode, ErrorViewConfig> = {
  permissionDenied: { icon: 'camera-lock-outline', action: 'openSettings' },
  noCamera: { icon: 'camera-off-outline', action: 'goBack' },
  interrupted: { icon: 'pause-circle-outline', action: 'goBack' },
  failed: { icon: 'camera-off-outline', action: 'retry' },
  storageFailed: { icon: 'database-alert-outline', action: 'retry' },
  consentMissing: { icon: 'shield-alert-outline', action: 'goBack' },
  sessionUnavailable: { icon: 'image-off-outline', action: 'goBack' },
};

interface CaptureErrorViewProps {
  errorCode: CaptureErrorCode;
  onRetry?(): void;
  onClose(): void;
}

export function CaptureErrorView({
  errorCode,
  onRetry,
  onClose,
}: CaptureErrorViewProps): ReactElement {
  const { t } = useTranslation();
  const { cameraPermission } = useServices();
  const runAction = useAttempt();
  const { icon, action } = ERROR_VIEW_CONFIGS[errorCode];
  const title = t(`capture.errors.${errorCode}.title`);
  const message = t(`capture.errors.${errorCode}.message`);
  useAnnouncement(`${title}. ${message}`);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StateView
        icon={icon}
        title={title}
        message={message}
        tone={action === 'openSettings' ? 'accent' : 'caution'}
      >
        {action === 'openSettings' && (
          <Button
            label={t('common.openSettings')}
            icon="cog-outline"
            onPress={() => runAction(() => cameraPermission.openSettings())}
          />
        )}
        {action === 'retry' && onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
        {action === 'goBack' && (
          <Button label={t('common.back')} variant="secondary" onPress={onClose} />
        )}
      </StateView>
      <Footer />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
