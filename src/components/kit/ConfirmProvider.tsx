import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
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

interface Asked extends Question {
  settle(confirmed: boolean): void;
}

export function ConfirmProvider({ children }: ConfirmProviderProps): ReactElement {
  const { t } = useTranslation();
  // The question outlives `visible`, so its text stays while the dialog fades.
  const [asked, setAsked] = useState<Asked | null>(null);
  const [visible, setVisible] = useState(false);

  const confirm = useCallback<Confirm>(
    question =>
      new Promise(settle => {
        setAsked({ ...question, settle });
        setVisible(true);
      }),
    [],
  );
  const answer = (confirmed: boolean): void => {
    setVisible(false);
    asked?.settle(confirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Overlay
          visible={visible}
          label={asked.title}
          onClose={() => answer(false)}
          style={[layout.center, styles.stage]}
        >
          <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              {asked.title}
            </Text>
            <Text color="textSoft">{asked.message}</Text>
            {asked.note !== undefined && <Callout tone="caution" message={asked.note} />}
            <View style={styles.actions}>
              <Button
                variant={asked.destructive ? 'danger' : 'primary'}
                label={asked.confirmLabel}
                onPress={() => answer(true)}
              />
              <Button
                variant="secondary"
                label={asked.cancelLabel ?? t('common.cancel')}
                onPress={() => answer(false)}
              />
            </View>
          </ScrollView>
        </Overlay>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  stage: { paddingHorizontal: space.side, paddingVertical: space.xxl },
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
