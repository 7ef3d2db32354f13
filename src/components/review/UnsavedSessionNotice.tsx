import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/useSync';
import type { SessionView } from '../../types/session';
import { Callout } from '../kit';

interface UnsavedSessionNoticeProps {
  session: SessionView;
}

export function UnsavedSessionNotice({ session }: UnsavedSessionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { online: isOnline } = useSync();
  const syncState = session.place;
  const isUploading = syncState === 'queued' && isOnline;
  if (syncState === 'saved' || isUploading) return null;
  return <Callout message={t(`projection.review.${syncState}`)} />;
}
