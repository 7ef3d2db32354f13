import type { Language } from '@semblante/domain';
import { useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createFormats } from '../../config/formats';
import { createI18n } from '../../config/i18n';
import { FormatContext } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { ConfirmProvider } from './ConfirmProvider';
import { ToastProvider } from './ToastProvider';

interface KitProviderProps {
  language: Language;
  /** Changing it closes any open dialog and remounts `children`. A toast stays visible. */
  resetKey?: string;
  children: ReactNode;
}

/** Provides the kit's contexts: translations, formats, safe areas, gestures, dialogs and toasts. */
export function KitProvider({ language, resetKey, children }: KitProviderProps): ReactElement {
  const { deviceLocale } = useServices();
  const [i18n] = useState(() => createI18n(language));
  const formats = useMemo(
    () => createFormats(language, deviceLocale.languageTags()),
    [language, deviceLocale],
  );

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <FormatContext value={formats}>
            <ToastProvider>
              <ConfirmProvider key={resetKey}>{children}</ConfirmProvider>
            </ToastProvider>
          </FormatContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
