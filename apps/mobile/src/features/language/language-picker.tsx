import { LANGUAGES, type Language } from '@courier/domain/users/user';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useClient } from '../../client/use-client';
import { useSubmit } from '../../client/use-submit';
import { useLanguage } from '../../i18n/language-provider';
import { ChoiceGroup } from '../../ui/choice-group';
import { ListRow } from '../../ui/list-row';
import { PickerSheet } from '../../ui/picker-sheet';
import { CHOSEN_LANGUAGE } from './use-session-language';

// eslint-disable-next-line lingui/no-unlocalized-strings -- Each language is named in that language.
const LANGUAGE_NAMES: Record<Language, string> = { id: 'Bahasa Indonesia', en: 'English' };

const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

function useSavePhoneLanguage(): (language: Language) => Promise<void> {
  const { database } = useClient().device;
  return (language) =>
    database.write((transaction) => CHOSEN_LANGUAGE.write(transaction, language));
}

/** Chooses the phone's language while nobody is signed in. */
export function LanguageChips(): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const savePhoneLanguage = useSavePhoneLanguage();
  return (
    <ChoiceGroup
      label={t`Language`}
      layout="chips"
      choices={LANGUAGE_CHOICES}
      value={language}
      onChange={savePhoneLanguage}
    />
  );
}

/** Chooses the language of both the signed-in user and the phone. */
export function LanguageRow(): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const currentLanguage = useLanguage();
  const savePhoneLanguage = useSavePhoneLanguage();
  const submit = useSubmit();
  const [isOpen, setIsOpen] = useState(false);

  async function selectLanguage(language: Language): Promise<void> {
    setIsOpen(false);
    const result = await submit(() => ({
      name: 'user.setLanguage',
      input: { userId: actor.id, language },
    }));
    if (result) await savePhoneLanguage(language);
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={t`Language`}
        detail={LANGUAGE_NAMES[currentLanguage]}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t`Language`}
          choices={LANGUAGE_CHOICES}
          value={currentLanguage}
          onSelect={selectLanguage}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
