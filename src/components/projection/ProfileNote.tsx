import type { Choice, ZoneCode } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { layout, Text } from '../kit';

interface ProfileNoteProps {
  selections: readonly Choice[];
}

const SEEN_IN_PROFILE: readonly ZoneCode[] = ['chin', 'nose', 'submental'];

/** A frontal simulation understates these zones, and the patient should know. */
export function ProfileNote({ selections }: ProfileNoteProps): ReactElement | null {
  const { t } = useTranslation();
  if (!selections.some(({ zoneCode }) => SEEN_IN_PROFILE.includes(zoneCode))) return null;
  return (
    <Text variant="caption" color="textSoft" centered style={layout.column}>
      {t('projection.profileNote')}
    </Text>
  );
}
