import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExport } from '../../hooks/projection/useExport';
import { usePatient } from '../../hooks/usePatient';
import type { ProjectionView } from '../../types/session';
import { Button, Footer, Text } from '../kit';

interface ShareFooterProps {
  patientId: string;
  projection: ProjectionView;
}

export function ShareFooter({ patientId, projection }: ShareFooterProps): ReactElement {
  const { t } = useTranslation();
  const { shareImage, isSharing } = useExport(projection);
  const hasConsent = Boolean(usePatient(patientId).patient?.imageConsentAt);
  return (
    <Footer>
      <Button
        icon="share-variant-outline"
        label={t('projection.share')}
        busy={isSharing}
        disabled={!hasConsent}
        onPress={shareImage}
      />
      <Text variant="caption" color={hasConsent ? 'textFaint' : 'amber'} centered>
        {t(hasConsent ? 'projection.review.shareNote' : 'errors.consent_required')}
      </Text>
    </Footer>
  );
}
