import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../config/theme';
import { layout, Screen, Text } from '../kit';
import { SyncStatusChip } from '../sync/SyncStatusChip';
import { TabBar, type TabBarProps } from './TabBar';
import { TabBarBackdrop } from './TabBarBackdrop';

interface TabScreenProps extends TabBarProps {
  title: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** `children` scroll under the floating tab bar, so they must end with a `TabBarSpacer`. */
export function TabScreen({
  title,
  headerAction,
  children,
  ...tabBarProps
}: TabScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <View style={[layout.column, layout.row, styles.header, { marginTop: top + space.lg }]}>
        <Text role="heading" variant="title" style={layout.fill}>
          {title}
        </Text>
        {headerAction}
      </View>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {children}
      </KeyboardAvoidingView>
      <TabBarBackdrop height={bottom + size.tabBar + size.touch} />
      <View style={[styles.floating, { bottom: bottom + space.md }]}>
        <SyncStatusChip />
        <TabBar {...tabBarProps} />
      </View>
    </Screen>
  );
}

export function TabBarSpacer(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <View style={{ height: bottom + size.tabBar + size.touch + space.xl }} />;
}

const styles = StyleSheet.create({
  header: { minHeight: size.touch, marginBottom: space.md },
  floating: {
    position: 'absolute',
    left: space.side,
    right: space.side,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
