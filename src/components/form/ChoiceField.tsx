import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Chip } from '../kit';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: { value: string; label: string }[];
  /** Tapping the chosen option again clears it. */
  optional?: boolean;
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  optional = false,
}: ChoiceFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} error={fieldState.error}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(option => {
          const chosen = option.value === field.value;
          return (
            <Chip
              key={option.value}
              role="radio"
              aria-checked={chosen}
              selected={chosen}
              icon={chosen ? 'check' : undefined}
              label={option.label}
              onPress={() => field.onChange(chosen && optional ? null : option.value)}
              style={styles.option}
            />
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: { maxWidth: '100%' },
});
