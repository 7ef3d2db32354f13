import Checkbox from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '../../config/theme';
import { layout, Text, Touchable } from '../kit';

interface ConsentBoxProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

/** The whole row is the control, because the box alone is small and takes no label. */
export function ConsentBox({ label, checked, onChange }: ConsentBoxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[layout.row, styles.row]}
    >
      <View aria-hidden style={styles.inert}>
        <Checkbox value={checked} color={checked ? colors.tick : undefined} style={styles.box} />
      </View>
      <Text variant="note" style={layout.fill}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  inert: { pointerEvents: 'none' },
  box: { width: size.icon, height: size.icon },
});
