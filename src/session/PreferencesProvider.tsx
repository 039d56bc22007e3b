import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';

import { useAdapters } from '../adapters/context';
import { applyLanguage } from '../i18n';
import { useRequiredContext } from '../utils/useRequiredContext';

const STORAGE_KEY = 'preferences';

type Values = Record<string, string>;
type Preferences = {
  values: Values;
  setValue(name: string, value: string): void;
};

const PreferencesContext = createContext<Preferences | null>(null);

/** Remembers this phone's display choices, which hold nothing about the trust or the account. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const { storage, device } = useAdapters();
  const [values, setValues] = useState<Values | null>(null);

  useEffect(() => {
    storage
      .getItem(STORAGE_KEY)
      .then((json): Values => JSON.parse(json ?? '{}'))
      .catch((): Values => ({}))
      .then(storedValues => {
        applyLanguage([storedValues.language, ...device.getLanguages()]);
        setValues(storedValues);
      });
  }, [storage, device]);

  const preferences = useMemo(
    () =>
      values && {
        values,
        setValue(name: string, value: string) {
          const newValues = { ...values, [name]: value };
          applyLanguage([newValues.language, ...device.getLanguages()]);
          setValues(newValues);
          storage.setItem(STORAGE_KEY, JSON.stringify(newValues));
        },
      },
    [values, storage, device],
  );

  return (
    preferences && (
      <PreferencesContext value={preferences}>{children}</PreferencesContext>
    )
  );
}

/** Like `useState`, but remembered across launches. The first choice is the default. */
export function usePreference<T extends string>(
  name: string,
  choices: readonly [T, ...T[]],
): [T, (value: T) => void] {
  const { values, setValue } = useRequiredContext(
    PreferencesContext,
    'PreferencesProvider',
  );
  const value = choices.find(choice => choice === values[name]) ?? choices[0];
  return [value, newValue => setValue(name, newValue)];
}
