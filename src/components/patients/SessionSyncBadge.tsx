import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionView } from '../../types/session';
import { Badge } from '../kit';

interface SessionSyncBadgeProps {
  session: SessionView;
}

const BADGE_PROPS = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  queued: { tone: 'caution', icon: 'clock-outline' },
  saved: { tone: 'good', icon: 'check' },
  elsewhere: { tone: 'caution', icon: 'cellphone' },
} as const;

export function SessionSyncBadge({ session }: SessionSyncBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge {...BADGE_PROPS[session.place]} label={t(`patients.sessions.places.${session.place}`)} />
  );
}
