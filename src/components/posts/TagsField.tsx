import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import type { PostContent } from '../../drafts/draft';
import { Chip, Field, icons, Input, Row } from '../ui';

const { maxItems, maxLength } = fieldLimits.PostCreate.tags;

/** Typed text is a tag at once, so that it is saved without a further tap. A comma ends it. */
export function TagsField({ control }: { control: Control<PostContent> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'tags' });
  const [text, setText] = useState('');
  const finishedTags = text.trim() ? field.value.slice(0, -1) : field.value;

  function changeTags(tags: string[], newText: string) {
    setText(newText);
    field.onChange(newText.trim() ? [...tags, newText.trim()] : tags);
  }

  function changeText(newText: string) {
    const parts = newText.split(',');
    const remainingText = parts.pop() ?? '';
    const tags = [...finishedTags];
    for (const tag of parts.map(part => part.trim())) {
      const isKnown = tags.some(
        other => other.toLowerCase() === tag.toLowerCase(),
      );
      if (tag && !isKnown && tags.length < maxItems) {
        tags.push(tag);
      }
    }
    changeTags(tags, tags.length < maxItems ? remainingText : '');
  }

  const finishTag = () => text && changeText(`${text},`);

  return (
    <Field
      label={t('posts.tags')}
      hint={t('posts.tagsHint', { limit: maxItems })}
      error={fieldState.error}
    >
      {finishedTags.length > 0 && (
        <Row wrap>
          {finishedTags.map((tag, index) => (
            <Chip
              key={index}
              label={tag}
              aria-label={t('posts.removeTag', { tag })}
              isSelected
              trailingIcon={icons.X}
              onPress={() =>
                changeTags(
                  finishedTags.filter(other => other !== tag),
                  text,
                )
              }
            />
          ))}
        </Row>
      )}
      {finishedTags.length < maxItems && (
        <Input
          aria-label={t('posts.tags')}
          placeholder={t('posts.addTag')}
          value={text}
          maxLength={maxLength}
          isInvalid={fieldState.invalid}
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={changeText}
          onSubmitEditing={finishTag}
          onBlur={finishTag}
        />
      )}
    </Field>
  );
}
