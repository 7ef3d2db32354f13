import { describePlatforms, mocks } from './mocks';
import { phoneLocale } from '../../../src/services/deviceLocale/phoneLocale';

function setDeviceLanguages(languageTags: string[]) {
  const locales = languageTags.map(languageTag => ({ languageTag }));
  mocks.localize.nativeModule.getLocales.mockReturnValue(locales);
}

describePlatforms(['iOS', 'Android'], () => {
  test('returns the language tags in order of preference', () => {
    setDeviceLanguages(['pt-BR', 'zh-Hans-BR']);
    expect(phoneLocale.languageTags()).toEqual(['pt-BR', 'zh-Hans-BR']);
  });

  test('returns the new tags after the device language changes', () => {
    phoneLocale.languageTags();
    setDeviceLanguages(['es-AR']);
    expect(phoneLocale.languageTags()).toEqual(['es-AR']);
  });
});
