import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreference } from '../../session/PreferencesProvider';
import { ActionRow, icons, OptionSheet } from '../ui';

const LANGUAGES = ['system', 'en', 'hi'] as const;

export function LanguageRow() {
  const { t } = useTranslation();
  const [language, setLanguage] = usePreference('language', LANGUAGES);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionRow
        icon={icons.Languages}
        label={t('settings.language.title')}
        subtitle={t(`settings.language.${language}`)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t('settings.language.title')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`settings.language.${value}`),
        }))}
        value={language}
        onChange={setLanguage}
      />
    </>
  );
}
