import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, duration, radius, size, space, type Tone } from '../../config/theme';
import { ToastContext, type ShowToast } from '../../hooks/useToast';
import { Callout } from './Callout';
import { layout } from './layout';

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: Tone } | null>(null);

  const show = useCallback<ShowToast>((message, tone = 'good') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), duration.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <View
        role="status"
        style={[layout.column, styles.stage, { top: top + size.touch + space.lg }]}
      >
        {toast && (
          <View style={styles.toast}>
            <Callout {...toast} />
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  toast: { maxWidth: '100%', borderRadius: radius.sm, backgroundColor: colors.panel },
});
