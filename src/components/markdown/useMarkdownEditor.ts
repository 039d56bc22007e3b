import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';

import { useSingleUpload } from '../media/useSingleUpload';
import { insertImage, type Edit, type Selection } from './markdownEdits';

/** Connects a text input to a toolbar, which can be drawn anywhere on the screen. */
export function useMarkdownEditor(
  text: string,
  onChange: (text: string) => void,
) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const currentSelection = useRef<Selection | null>(null);
  // Set only after an edit: a permanently controlled selection breaks Android's keyboards.
  const [forcedSelection, setForcedSelection] = useState<Selection>();

  // A picture is inserted when its upload ends, into the text of that moment.
  const currentText = useRef(text);
  useEffect(() => {
    currentText.current = text;
  }, [text]);

  function applyEdit(edit: Edit) {
    const end = currentText.current.length;
    const { text: newText, selection } = edit({
      text: currentText.current,
      selection: currentSelection.current ?? { start: end, end },
    });
    currentSelection.current = selection;
    setForcedSelection(selection);
    onChange(newText);
    input.current?.focus();
  }

  const picture = useSingleUpload({
    title: t('markdown.picture'),
    onStored: ({ fileKey }) => applyEdit(state => insertImage(state, fileKey)),
  });

  const inputProps = {
    selection: forcedSelection,
    onSelectionChange(event) {
      currentSelection.current = event.nativeEvent.selection;
      setForcedSelection(undefined);
    },
    onChangeText(newText) {
      setForcedSelection(undefined);
      onChange(newText);
    },
  } satisfies TextInputProps;

  return { applyEdit, picture, inputProps: { ...inputProps, ref: input } };
}

export type MarkdownEditor = ReturnType<typeof useMarkdownEditor>;
