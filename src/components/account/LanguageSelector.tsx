import { LOCALES, type Locale } from '@semblante/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGE_NAMES } from '../../config/languageNames';
import { useAttempt } from '../../hooks/useAttempt';
import { useLanguage } from '../../hooks/useLanguage';
import { Chip, Icon, ListRow, Sheet } from '../kit';

interface LanguageSelectorProps {
  /** The control that opens the language sheet. */
  trigger: 'chip' | 'row';
}

export function LanguageSelector({ trigger }: LanguageSelectorProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useAttempt();
  const { locale, language, setLocale } = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('account.language');
  const getLocaleName = (option: Locale): string =>
    option === 'system' ? t('account.systemLanguage') : LANGUAGE_NAMES[option];

  return (
    <>
      {trigger === 'chip' ? (
        <Chip
          icon="web"
          label={getLocaleName(language)}
          aria-label={`${title}, ${getLocaleName(language)}`}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <ListRow
          leading={<Icon name="web" color="textSoft" />}
          title={title}
          detail={getLocaleName(locale)}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {LOCALES.map(option => (
            <ListRow
              key={option}
              role="radio"
              aria-checked={option === locale}
              title={getLocaleName(option)}
              color={option === locale ? 'accent' : 'text'}
              trailing={option === locale && <Icon name="check" color="accent" />}
              onPress={() => {
                setIsOpen(false);
                void runAction(() => setLocale(option));
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
