import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../types/navigation';
import type { SessionView } from '../../types/session';
import { useAnnouncement } from '../useAnnouncement';
import { usePatient } from '../usePatient';
import { useSessionActions } from '../useSessionActions';
import { obstacleOf, type Obstacle, type WayOn } from './obstacle';

interface Action {
  label: string;
  onPress(): void;
}

/** An obstacle in words, with the button that leads past it. */
export interface Setback {
  code: Obstacle['code'];
  title: string;
  advice: string;
  /** Null when the way on is the screen's own Save session. */
  action: Action | null;
}

interface Projecting {
  consented: boolean;
  setback: Setback | null;
  generate(): void;
}

const OPENING_MS = 800;

/** Zones asks for the picture as it opens this screen, and the draft says so only once stored. */
function useOpening(): boolean {
  const [opening, setOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setOpening(false), OPENING_MS);
    return () => clearTimeout(timer);
  }, []);
  return opening;
}

export function useProjection(session: SessionView): Projecting {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Projection'>['navigation']>();
  const sessions = useSessionActions();
  const { id: sessionId, patientId } = session;
  const consented = Boolean(usePatient(patientId).patient?.imageConsentAt);
  const generate = (): void => void sessions.generate(sessionId);

  const explain = ({ code, way }: Obstacle): Setback => {
    const first = code === 'not_generated';
    const actions: Record<WayOn, Action | null> = {
      retry: { label: t(first ? 'zones.generate' : 'common.retry'), onPress: generate },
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
    return {
      code,
      title: first || code === 'offline' ? t(`projection.obstacles.${code}`) : t(`errors.${code}`),
      advice: t(`projection.advice.${way}`),
      action: actions[way],
    };
  };

  const obstacle = obstacleOf(session, consented);
  const tooSoon = useOpening() && obstacle?.code === 'not_generated';
  const setback = obstacle && !tooSoon ? explain(obstacle) : null;
  const outcome = setback?.title ?? (session.projection && t('projection.ready'));
  useAnnouncement(session.status === 'generating' ? t('projection.generating') : outcome);
  return { consented, setback, generate };
}
