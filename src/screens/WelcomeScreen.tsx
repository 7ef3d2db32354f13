import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { displayName } from '../../app.json';
import { LanguageSelector } from '../components/account/LanguageSelector';
import { Logo } from '../components/account/Logo';
import { Button, Footer, layout, Screen, Text } from '../components/kit';
import { space } from '../config/theme';
import type { ScreenProps } from '../types/navigation';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <Screen>
      <View style={[styles.languageSelector, { marginTop: top }]}>
        <LanguageSelector trigger="chip" />
      </View>
      <ScrollView contentContainerStyle={[layout.column, layout.center, styles.content]}>
        <Logo />
        <Text role="heading" variant="hero" allowFontScaling={false} style={styles.name}>
          {displayName}
        </Text>
        <Text variant="heading" centered>
          {t('account.tagline')}
        </Text>
        <Text color="textSoft" centered>
          {t('account.pitch')}
        </Text>
      </ScrollView>
      <Footer>
        <Button
          label={t('account.createAccount')}
          onPress={() => navigation.navigate('Register')}
        />
        <Button
          variant="secondary"
          label={t('account.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  languageSelector: {
    alignSelf: 'flex-end',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  content: { flexGrow: 1, gap: space.sm },
  name: { marginTop: space.lg },
});
