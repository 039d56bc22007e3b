import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Draft } from '../../drafts/draft';
import { useIsOnline } from '../../offline/connectivity';
import { MarkdownToolbar } from '../markdown/MarkdownToolbar';
import { useMarkdownEditor } from '../markdown/useMarkdownEditor';
import { Column, FormBody, icons, Notice, Row, showToast } from '../ui';
import { PostButtons } from './PostButtons';
import { PostFields } from './PostFields';
import { PostPreview } from './PostPreview';
import { usePostForm } from './usePostForm';

type Props = {
  draft: Draft;
  notice: ReactNode;
  isPreview: boolean;
  onLeavePreview(): void;
};

/** The fields or the preview, above a toolbar that follows the keyboard. */
export function PostComposer({
  draft,
  notice,
  isPreview,
  onLeavePreview,
}: Props) {
  const { t } = useTranslation();
  const isReadOnly = !useIsOnline() && draft.isPublished;
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [requiresContent, setRequiresContent] = useState(false);
  const [isUploadingCover, setIsUploadingCover] = useState(false);
  const form = usePostForm(draft, requiresContent);
  const bodyEditor = useMarkdownEditor(draft.content.body, body =>
    form.setValue('body', body),
  );
  const isUploading =
    isUploadingCover || bodyEditor.picture.upload !== undefined;
  const hidesFields = isPreview || isReadOnly;

  function showMissingContent() {
    setRequiresContent(true);
    onLeavePreview();
    showToast(t('posts.incomplete'), { isError: true });
  }

  return (
    <FormBody
      footer={
        <>
          {!hidesFields && <MarkdownToolbar editor={bodyEditor} />}
          <Row gap="md" wrap grow style={isKeyboardVisible && styles.hidden}>
            <PostButtons
              draft={draft}
              isUploading={isUploading}
              onIncomplete={showMissingContent}
            />
          </Row>
        </>
      }
    >
      {notice}
      {isReadOnly && (
        <Notice icon={icons.Lock} message={t('posts.notices.readOnly')} />
      )}
      {hidesFields && <PostPreview content={draft.content} />}
      {/* Unmounting the fields would drop a running upload of the cover. */}
      <Column gap="lg" style={hidesFields && styles.hidden}>
        <PostFields
          control={form.control}
          isNews={draft.content.kind === 'news'}
          bodyEditor={bodyEditor}
          onUploadingChange={setIsUploadingCover}
        />
      </Column>
    </FormBody>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
