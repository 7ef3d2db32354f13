import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../types/navigation';
import type { SessionView } from '../../types/session';
import { useAnnouncement } from '../useAnnouncement';
import { usePatient } from '../usePatient';
import { useSessionActions } from '../useSessionActions';
import { useSync } from '../useSync';
import {
  getBlockerCode,
  getRecoveryAction,
  type BlockerCode,
  type RecoveryAction,
} from './generationBlocker';

interface RecoveryButton {
  label: string;
  onPress(): void;
}

export interface BlockerView {
  code: BlockerCode;
  title: string;
  message: string;
  /** Null when the recovery action is the screen's own Save session button. */
  button: RecoveryButton | null;
}

interface ProjectionState {
  hasConsent: boolean;
  blocker: BlockerView | null;
  generateProjection(): void;
}

/** Zones navigates here before the draft's `generating` status has been persisted. */
const MOUNT_GRACE_PERIOD_MS = 800;

function useMountGracePeriod(): boolean {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), MOUNT_GRACE_PERIOD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive;
}

export function useProjection(session: SessionView): ProjectionState {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Projection'>['navigation']>();
  const sessionActions = useSessionActions();
  const { id: sessionId, patientId } = session;
  const hasConsent = Boolean(usePatient(patientId).patient?.imageConsentAt);
  const { online: isOnline } = useSync();
  const isInGracePeriod = useMountGracePeriod();
  const generateProjection = (): void => void sessionActions.generate(sessionId);

  const createBlockerView = (code: BlockerCode): BlockerView => {
    const buttons: Record<RecoveryAction, RecoveryButton | null> = {
      retry: {
        label: t(code === 'not_generated' ? 'zones.generate' : 'common.retry'),
        onPress: generateProjection,
      },
      adjust: {
        label: t('projection.adjust'),
        onPress: () => navigation.popTo('Zones', { sessionId }),
      },
      retake: {
        label: t('zones.retake.frontal'),
        onPress: () => navigation.replace('Capture', { sessionId, angle: 'frontal' }),
      },
      consent: {
        label: t('patients.consent.record'),
        onPress: () => navigation.navigate('PatientForm', { patientId }),
      },
      save: null,
    };
    const recoveryAction = getRecoveryAction(code, session);
    const hasSpecificTitle = code === 'not_generated' || code === 'offline';
    return {
      code,
      title: hasSpecificTitle ? t(`projection.blockers.${code}`) : t(`errors.${code}`),
      message: t(`projection.advice.${recoveryAction}`),
      button: buttons[recoveryAction],
    };
  };

  const code = getBlockerCode(session, { hasConsent, isOnline });
  const isRequestPending = isInGracePeriod && code === 'not_generated';
  const blocker = code && !isRequestPending ? createBlockerView(code) : null;
  const resultText = blocker?.title ?? (session.projection && t('projection.ready'));
  useAnnouncement(session.status === 'generating' ? t('projection.generating') : resultText);
  return { hasConsent, blocker, generateProjection };
}
