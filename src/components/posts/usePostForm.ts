import { useEffect, useMemo } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';

import { getFieldErrors } from '../../api/errors';
import {
  getContent,
  isSameContent,
  type Draft,
  type PostContent,
} from '../../drafts/draft';
import { useDraftServices } from '../../drafts/DraftsProvider';

const REQUIRED_FIELDS = ['title', 'body'] as const;

export function findBlankFields(content: PostContent) {
  return REQUIRED_FIELDS.filter(name => content[name].trim() === '');
}

/**
 * A form that writes each change to `draft`. Its errors are the server's last refusal and, if
 * `requiresContent`, the fields that publishing needs.
 */
export function usePostForm(draft: Draft, requiresContent: boolean) {
  const { store } = useDraftServices();
  const { id, content, refusal } = draft;
  const blankFields = requiresContent ? findBlankFields(content) : [];
  const isTitleMissing = blankFields.includes('title');
  const isBodyMissing = blankFields.includes('body');

  const errors = useMemo<FieldErrors<PostContent>>(() => {
    const createError = (message: string) => ({ type: 'validate', message });
    return {
      ...Object.fromEntries(
        getFieldErrors(refusal).map(([name, reason]) => [
          name,
          createError(reason),
        ]),
      ),
      ...(isTitleMissing && { title: createError('missing') }),
      ...(isBodyMissing && { body: createError('missing') }),
    };
  }, [refusal, isTitleMissing, isBodyMissing]);

  const form = useForm<PostContent>({
    defaultValues: content,
    errors,
    // A refusal can arrive while the user types in another field.
    shouldFocusError: false,
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const currentDraft = store.findDraft(id);
          if (currentDraft && !isSameContent(currentDraft.content, values)) {
            store.editDraft(id, getContent(values));
          }
        },
      }),
    [subscribe, store, id],
  );

  return form;
}
