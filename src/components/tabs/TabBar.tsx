import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import { Icon, Text, Touchable } from '../kit';

const TABS = [
  { tab: 'Patients', icon: 'account-multiple-outline', labelKey: 'patients.title' },
  { tab: 'Account', icon: 'account-circle-outline', labelKey: 'account.title' },
] as const;

export interface TabBarProps {
  activeTab: (typeof TABS)[number]['tab'];
  onSwitchTab(): void;
}

// Above this font scale the two labels overflow a 320-point screen.
const MAX_LABEL_FONT_SCALE = 1.3;

export function TabBar({ activeTab, onSwitchTab }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const switchTab = (): void => {
    haptics.play('light');
    onSwitchTab();
  };
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({ tab, icon, labelKey }) => {
        const selected = tab === activeTab;
        const color = selected ? 'accent' : 'textSoft';
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={selected}
            onPress={selected ? undefined : switchTab}
            style={[styles.tab, selected && styles.selected]}
          >
            <Icon name={icon} color={color} />
            <Text variant="label" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: size.tabBar,
    flexDirection: 'row',
    padding: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.side,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.accentWash },
});
