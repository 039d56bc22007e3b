import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Field, icons, type FieldProps } from '../ui';
import { MarkdownInput } from './MarkdownInput';
import { MarkdownToolbar } from './MarkdownToolbar';
import { MarkdownView } from './MarkdownView';
import { useMarkdownEditor } from './useMarkdownEditor';

type Props<Input extends FieldValues, Output> = FieldProps<
  Input,
  Output,
  string
> & { limits: { maxLength: number } };

/** A form field for Markdown, with its own toolbar and preview. */
export function MarkdownField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  limits,
}: Props<Input, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const editor = useMarkdownEditor(field.value, field.onChange);
  const [isPreview, setIsPreview] = useState(false);
  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error}
      accessory={
        <Button
          variant="link"
          icon={isPreview ? icons.Pencil : icons.Eye}
          label={t(isPreview ? 'markdown.write' : 'markdown.preview')}
          onPress={() => setIsPreview(!isPreview)}
        />
      }
    >
      {!isPreview && <MarkdownToolbar editor={editor} />}
      {isPreview ? (
        <Card>
          <MarkdownView markdown={field.value} />
        </Card>
      ) : (
        <MarkdownInput
          editor={editor}
          aria-label={label}
          value={field.value}
          maxLength={limits.maxLength}
          isInvalid={fieldState.invalid}
          style={styles.input}
        />
      )}
    </Field>
  );
}

// A long text scrolls inside the input, so that the toolbar stays in reach.
const styles = StyleSheet.create({ input: { maxHeight: 320 } });
