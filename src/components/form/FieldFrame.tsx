import { toFieldError } from '@semblante/domain';
import type { ReactElement, ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../kit';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: FieldError;
  children: ReactNode;
}

/** A field's label above it, and its error or hint beneath. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const fault = error ? t(`errors.fields.${toFieldError(error.message)}`) : null;
  useAnnouncement(fault && `${label}: ${fault}`);
  return (
    <View style={styles.frame}>
      <Text variant="label" color="textSoft">
        {label}
      </Text>
      {children}
      {fault && (
        <Text role="alert" variant="caption" color="danger">
          {fault}
        </Text>
      )}
      {!fault && hint !== undefined && (
        <Text variant="caption" color="textFaint">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
});
