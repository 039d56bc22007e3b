import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTopics } from '../../api/topics';
import {
  ActionRow,
  Field,
  icons,
  OptionSheet,
  QueryView,
  SelectButton,
} from '../ui';
import type { ComposeForm } from './composeForm';
import { LinkSheet } from './LinkSheet';
import { useLinkLabel } from './useLinkLabel';

export function TopicField({ form }: { form: ComposeForm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTopics();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'topic',
  });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('broadcasts.topic');
  const options = (query.data ?? []).map(topic => ({
    value: topic.key,
    label: topic.label,
  }));
  const onlyKey = options.length === 1 ? options[0]?.value : undefined;

  useEffect(() => {
    if (onlyKey && form.getValues('topic') === '') {
      form.resetField('topic', { defaultValue: onlyKey });
    }
  }, [onlyKey, form]);

  return (
    <Field label={label} error={fieldState.error}>
      <SelectButton
        label={label}
        valueText={options.find(({ value }) => value === field.value)?.label}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        message={t('topics.explanation')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={field.value}
        onChange={field.onChange}
      >
        <QueryView query={query}>
          {() => (
            <ActionRow
              icon={icons.Plus}
              label={t('topics.add')}
              requiresOnline
              onPress={() => {
                setIsOpen(false);
                navigation.navigate('TopicForm', {});
              }}
            />
          )}
        </QueryView>
      </OptionSheet>
    </Field>
  );
}

export function LinkField({ form }: { form: ComposeForm }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'link',
  });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('broadcasts.link.label');
  return (
    <Field label={label} error={fieldState.error}>
      <SelectButton
        label={label}
        valueText={useLinkLabel(field.value)}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LinkSheet
          link={field.value}
          onClose={() => setIsOpen(false)}
          onSelect={link => {
            setIsOpen(false);
            field.onChange(link);
          }}
        />
      )}
    </Field>
  );
}
