import type { Language, Locale } from '@semblante/domain';
import { selectLanguage, selectLocale } from '../store/settings/slice';
import { setLocale } from '../store/settings/thunks';
import { useActions, useAppSelector, type Actions } from './useStore';

const THUNKS = { setLocale };

interface LanguageChoice extends Actions<typeof THUNKS> {
  locale: Locale;
  language: Language;
}

export function useLanguage(): LanguageChoice {
  return {
    locale: useAppSelector(selectLocale),
    language: useAppSelector(selectLanguage),
    ...useActions(THUNKS),
  };
}
