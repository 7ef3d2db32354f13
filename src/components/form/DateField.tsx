import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { size } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { Icon, IconButton, layout, Text, Touchable } from '../kit';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';
import { boxStyles } from './InputBox';

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [picking, setPicking] = useState(false);
  const date: string | null = field.value;
  const shown = date ? format.calendarDate(date) : t('common.chooseDate');

  return (
    <FieldFrame label={label} error={fieldState.error}>
      <View style={boxStyles.box}>
        <Touchable
          aria-label={`${label}, ${shown}`}
          onPress={() => {
            Keyboard.dismiss();
            setPicking(true);
          }}
          style={[layout.row, styles.opener]}
        >
          <Icon name="calendar-blank-outline" color="textSoft" />
          <Text color={date ? 'text' : 'textFaint'}>{shown}</Text>
        </Touchable>
        {date && (
          <IconButton
            icon="close"
            label={t('common.clearDate')}
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
      <DatePicker
        visible={picking}
        value={date}
        languageTag={format.languageTag}
        labels={{ title: label, confirm: t('common.done'), cancel: t('common.cancel') }}
        onConfirm={picked => {
          setPicking(false);
          field.onChange(picked);
        }}
        onCancel={() => setPicking(false)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, minHeight: size.button },
});
