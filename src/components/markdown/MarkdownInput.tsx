import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Input, Note } from '../ui';
import type { MarkdownEditor } from './useMarkdownEditor';

type Props = ComponentProps<typeof Input> & {
  editor: MarkdownEditor;
  value: string;
  maxLength: number;
};

export function MarkdownInput({ editor, style, ...props }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Input
        multiline
        style={[styles.input, style]}
        {...editor.inputProps}
        {...props}
      />
      {props.value.length >= props.maxLength && (
        <Note message={t('markdown.full', { limit: props.maxLength })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 260, lineHeight: 24 } });
