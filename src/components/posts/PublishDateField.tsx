import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PostContent } from '../../drafts/draft';
import { joinInstant, splitInstant } from '../../utils/dates';
import { Column, DateInput, FieldRow, icons, Note } from '../ui';
import { isInFuture } from './postLabels';

const START_OF_DAY = '00:00';

export function PublishDateField({
  control,
}: {
  control: Control<PostContent>;
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'publishedAt' });
  const current = field.value === null ? null : splitInstant(field.value);
  const changeInstant = (date: string | null, time?: string | null) =>
    field.onChange(date ? joinInstant(date, time ?? START_OF_DAY) : null);
  return (
    <Column gap="xs">
      <FieldRow>
        <DateInput
          label={t('posts.publishDate')}
          emptyLabel={t('posts.whenPublished')}
          error={fieldState.error}
          value={current?.date ?? null}
          onChange={date => changeInstant(date, current?.time)}
        />
        {current && (
          <DateInput
            mode="time"
            label={t('posts.publishTime')}
            value={current.time}
            onChange={time => changeInstant(current.date, time)}
          />
        )}
      </FieldRow>
      {isInFuture(field.value) && (
        <Note icon={icons.EyeOff} message={t('posts.hiddenUntilDate')} />
      )}
    </Column>
  );
}
