import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Button, Sheet, Text } from '../kit';
import { TipIllustration } from './TipIllustration';
import { TIP_PATHS, TIPS } from './tipPaths';

interface PreparationSheetProps {
  visible: boolean;
  onClose(): void;
}

export function PreparationSheet({ visible, onClose }: PreparationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('capture.preparation.title')}
      subtitle={t('capture.preparation.subtitle')}
      onClose={onClose}
      footer={<Button label={t('capture.preparation.start')} onPress={onClose} />}
    >
      <View style={styles.grid}>
        {TIPS.map(tip => (
          <View key={tip} accessible style={styles.tip}>
            <View style={styles.examples}>
              <TipIllustration isCorrect paths={TIP_PATHS[tip].correct} />
              <TipIllustration isCorrect={false} paths={TIP_PATHS[tip].incorrect} />
            </View>
            <Text variant="strong">{t(`capture.preparation.${tip}.title`)}</Text>
            <Text variant="caption" color="textSoft">
              {t(`capture.preparation.${tip}.text`)}
            </Text>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  tip: { flexBasis: '40%', flexGrow: 1 },
  examples: { flexDirection: 'row', gap: space.xs, marginBottom: space.sm },
});
