import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '../../config/theme';
import { ConfirmContext, type Confirm, type Question } from '../../hooks/useConfirm';
import { Button } from './Button';
import { Callout } from './Callout';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmProviderProps {
  children: ReactNode;
}

interface ConfirmRequest extends Question {
  resolve(confirmed: boolean): void;
}

export function ConfirmProvider({ children }: ConfirmProviderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // `request` is kept after `visible` turns false, so the text stays during the fade-out.
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const [visible, setVisible] = useState(false);

  const confirm = useCallback<Confirm>(
    question =>
      new Promise(resolve => {
        setRequest({ ...question, resolve });
        setVisible(true);
      }),
    [],
  );
  const closeDialog = (confirmed: boolean): void => {
    setVisible(false);
    request?.resolve(confirmed);
  };

  const safeAreaPadding = {
    paddingTop: insets.top + space.lg,
    paddingBottom: insets.bottom + space.lg,
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Overlay
          visible={visible}
          label={request.title}
          onClose={() => closeDialog(false)}
          style={[layout.center, styles.container, safeAreaPadding]}
        >
          <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              {request.title}
            </Text>
            <Text color="textSoft">{request.message}</Text>
            {request.note !== undefined && <Callout tone="caution" message={request.note} />}
            <View style={styles.actions}>
              <Button
                variant={request.destructive ? 'danger' : 'primary'}
                label={request.confirmLabel}
                onPress={() => closeDialog(true)}
              />
              <Button
                variant="secondary"
                label={request.cancelLabel ?? t('common.cancel')}
                onPress={() => closeDialog(false)}
              />
            </View>
          </ScrollView>
        </Overlay>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: space.side },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: size.dialog,
    borderRadius: radius.lg,
    backgroundColor: colors.panel,
  },
  content: { gap: space.md, padding: space.side },
  actions: { gap: space.sm, marginTop: space.sm },
});
