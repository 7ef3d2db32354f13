import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/useServices';
import { Footer, layout, Screen } from '../kit';
import { HoldToExit } from './HoldToExit';

interface PresentationProps {
  visible: boolean;
  onExit(): void;
  children: ReactNode;
}

/**
 * For handing the phone to the patient. As a modal it covers the app's notices, which can name other
 * patients, and has no back swipe. Android's back button only buzzes.
 */
export function Presentation({ visible, onExit, children }: PresentationProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { top } = useSafeAreaInsets();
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
        {/* On Android a modal is a window of its own, outside the app's gesture root. */}
        <GestureHandlerRootView style={[layout.fill, { paddingTop: top }]}>
          {children}
        </GestureHandlerRootView>
        <Footer>
          <HoldToExit onExit={onExit} />
        </Footer>
      </Screen>
    </Modal>
  );
}
