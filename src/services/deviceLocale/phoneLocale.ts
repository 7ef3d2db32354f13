import { getLocales } from 'react-native-localize';
import type { DeviceLocale } from './DeviceLocale';

export const phoneLocale: DeviceLocale = {
  languageTags: () => getLocales().map(locale => locale.languageTag),
};
