import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { LanguageSelector } from '../components/account/LanguageSelector';
import { Avatar, Card, Icon, layout, ListRow } from '../components/kit';
import { TabBarSpacer, TabScreen } from '../components/tabs/TabScreen';
import { space } from '../config/theme';
import { useSignOut } from '../hooks/account/useSignOut';
import { useAccount } from '../hooks/useAccount';
import { useFormat } from '../hooks/useFormat';
import type { ScreenProps } from '../types/navigation';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { practitioner } = useAccount();
  const signOut = useSignOut();
  const consentAt = practitioner?.lgpdConsentAt;

  return (
    <TabScreen activeTab="Account" onSwitchTab={navigation.popToTop} title={t('account.title')}>
      <ScrollView contentContainerStyle={[layout.column, styles.content]}>
        {practitioner && (
          <Card>
            <ListRow
              leading={<Avatar name={practitioner.name} />}
              title={practitioner.name}
              detail={`${t(`account.professions.${practitioner.profession}`)}\n${practitioner.email}`}
              onPress={() => navigation.navigate('Profile')}
            />
          </Card>
        )}
        <Card>
          <LanguageSelector trigger="row" />
          <ListRow
            leading={<Icon name="shield-check-outline" color="textSoft" />}
            title={t('privacy.title')}
            detail={consentAt && t('account.consentedOn', { date: format.day(consentAt) })}
            onPress={() => navigation.navigate('PrivacyTerms')}
          />
        </Card>
        <Card>
          <ListRow
            leading={<Icon name="logout" color="textSoft" />}
            title={t('account.signOut.action')}
            trailing={null}
            onPress={signOut}
          />
          <ListRow
            leading={<Icon name="trash-can-outline" color="danger" />}
            title={t('account.deletion.title')}
            color="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
        <TabBarSpacer />
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
});
