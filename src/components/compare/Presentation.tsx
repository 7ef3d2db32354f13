import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import { layout, Screen } from '../kit';
import { HoldToExit } from './HoldToExit';

interface PresentationProps {
  visible: boolean;
  onExit(): void;
  children: ReactNode;
}

/**
 * The patient-facing mode. A modal covers the sync notices, which can name other patients, and has
 * no back swipe. Android's back button only triggers a haptic.
 */
export function Presentation({ visible, onExit, children }: PresentationProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('compare.present')}
      visible={visible}
      onRequestClose={() => haptics.play('warning')}
    >
      <Screen ground="photoGround">
        {/* At the top: away from the patient's grip, and from the buttons under the modal. */}
        <View style={[styles.header, { marginTop: insets.top }]}>
          <HoldToExit onExit={onExit} />
        </View>
        {/* On Android a modal is a separate window, outside the app's gesture root view. */}
        <GestureHandlerRootView style={[layout.fill, { paddingBottom: insets.bottom }]}>
          {children}
        </GestureHandlerRootView>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.md, paddingHorizontal: space.side },
});
