import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { space } from '../../config/theme';
import { RoundButton } from '../kit';
import { screenReaderPress } from './screenReaderPress';

interface PeekButtonProps {
  peeking: SharedValue<boolean>;
}

/** Shows the whole "before" while held. A screen reader cannot hold, so for it this is a switch. */
export function PeekButton({ peeking }: PeekButtonProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => () => peeking.set(false), [peeking]);

  const peek = (): void => peeking.set(true);
  const toggle = (): void => {
    const next = !peeking.get();
    peeking.set(next);
    AccessibilityInfo.announceForAccessibility(t(next ? 'compare.before' : 'compare.slider'));
  };

  return (
    <RoundButton
      icon="eye-outline"
      label={t('compare.peek')}
      onPressIn={peek}
      // Without this, a browser ends a long press by opening its context menu.
      onLongPress={peek}
      onPressOut={() => peeking.set(false)}
      {...screenReaderPress(t('compare.before'), toggle)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', left: space.lg, bottom: space.sm },
});
