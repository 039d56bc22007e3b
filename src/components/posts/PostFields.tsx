import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { newsCategoryValues } from '../../api/schema';
import type { PostContent } from '../../drafts/draft';
import { MarkdownInput } from '../markdown/MarkdownInput';
import type { MarkdownEditor } from '../markdown/useMarkdownEditor';
import { ImageInput } from '../media/ImageInput';
import { ChipsField, Field, TextField } from '../ui';
import { ARTICLE_KINDS } from './postLabels';
import { PublishDateField } from './PublishDateField';
import { TagsField } from './TagsField';

const limits = fieldLimits.PostCreate;

type Props = {
  control: Control<PostContent>;
  isNews: boolean;
  bodyEditor: MarkdownEditor;
  onUploadingChange(isUploadingCover: boolean): void;
};

export function PostFields({
  control,
  isNews,
  bodyEditor,
  onUploadingChange,
}: Props) {
  const { t } = useTranslation();
  const body = useController({ control, name: 'body' });
  const cover = useController({ control, name: 'coverKey' });
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('common.title')}
        maxLength={limits.title.maxLength}
      />
      {isNews ? (
        <ChipsField
          control={control}
          name="category"
          label={t('posts.category')}
          options={newsCategoryValues.map(value => ({
            value,
            label: t(`posts.categories.${value}`),
          }))}
        />
      ) : (
        <ChipsField
          control={control}
          name="kind"
          label={t('posts.kind')}
          options={ARTICLE_KINDS.map(value => ({
            value,
            label: t(`posts.kinds.${value}`),
          }))}
        />
      )}
      {isNews && <PublishDateField control={control} />}
      <Field label={t('posts.body')} error={body.fieldState.error}>
        <MarkdownInput
          editor={bodyEditor}
          aria-label={t('posts.body')}
          placeholder={t('posts.bodyPlaceholder')}
          value={body.field.value}
          maxLength={limits.body.maxLength}
          isInvalid={body.fieldState.invalid}
        />
      </Field>
      <ImageInput
        label={t('posts.cover')}
        error={cover.fieldState.error}
        fileKey={cover.field.value}
        onUploadStart={() => onUploadingChange(true)}
        onUploadCancel={() => onUploadingChange(false)}
        onChange={stored => {
          onUploadingChange(false);
          cover.field.onChange(stored?.fileKey ?? null);
        }}
      />
      <TagsField control={control} />
    </>
  );
}
