import { ERROR_STATUS, FIELD_ERRORS, LANGUAGES, type Language } from '@semblante/domain';
import { createI18n } from '../../src/config/i18n';

interface TranslationTree {
  [key: string]: string | TranslationTree;
}
type Translation = [key: string, text: string];

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const VARIABLE = /{{.*?}}/g;

function flattenTranslations(tree: TranslationTree, prefix = ''): Translation[] {
  return Object.entries(tree).flatMap(([key, value]): Translation[] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTranslations(value, `${prefix}${key}.`),
  );
}

function listTranslations(language: Language): Translation[] {
  return flattenTranslations(createI18n(language).getResourceBundle(language, 'translation'));
}

function listKeys(language: Language): string[] {
  return listTranslations(language).map(([key]) => key);
}

function getVariablesByKey(language: Language): Map<string, Set<string>> {
  return new Map(
    listTranslations(language).map(([key, text]) => [key, new Set(text.match(VARIABLE))]),
  );
}

describe.each(['es', 'pt'] as const)('%s', language => {
  it('has the same keys and plural forms as en', () => {
    expect(listKeys(language).sort()).toEqual(listKeys('en').sort());
  });

  it('has the same interpolation variables as en', () => {
    expect(getVariablesByKey(language)).toEqual(getVariablesByKey('en'));
  });
});

describe.each(LANGUAGES)('%s', language => {
  const i18n = createI18n(language);

  it('has no blank text', () => {
    expect(listTranslations(language).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has no brace outside an interpolation variable', () => {
    const malformed = listTranslations(language).filter(([, text]) =>
      /[{}]/.test(text.replace(VARIABLE, '')),
    );

    expect(malformed).toEqual([]);
  });

  it.each([0, 1, 2])('resolves every plural key for count=%i', count => {
    const pluralKeys = listKeys(language)
      .filter(key => PLURAL_SUFFIX.test(key))
      .map(key => key.replace(PLURAL_SUFFIX, ''));

    expect(pluralKeys.filter(key => !i18n.exists(key, { count }))).toEqual([]);
  });

  // Device error codes exist only as a type, so the typed `t` checks them at compile time.
  it('has a text for every server error code', () => {
    const codes = Object.keys(ERROR_STATUS);

    expect(codes.filter(code => !i18n.exists(`errors.${code}`))).toEqual([]);
  });

  it('has a text for every field error code', () => {
    expect(FIELD_ERRORS.filter(code => !i18n.exists(`errors.fields.${code}`))).toEqual([]);
  });
});
