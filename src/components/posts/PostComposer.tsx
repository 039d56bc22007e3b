import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Draft } from '../../drafts/draft';
import { useIsOnline } from '../../offline/connectivity';
import { MarkdownToolbar } from '../markdown/MarkdownToolbar';
import { useMarkdownEditor } from '../markdown/useMarkdownEditor';
import {
  BottomBar,
  Column,
  FormBody,
  icons,
  Notice,
  Row,
  ScrollContent,
} from '../ui';
import { PostButtons } from './PostButtons';
import { PostFields } from './PostFields';
import { PostPreview } from './PostPreview';
import { findBlankFields, usePostForm } from './usePostForm';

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
  const isIncomplete =
    requiresContent && findBlankFields(draft.content).length > 0;

  const buttons = (
    <PostButtons
      draft={draft}
      isUploading={isUploading}
      onIncomplete={() => {
        setRequiresContent(true);
        onLeavePreview();
      }}
    />
  );
  const footer = (
    <Column gap="sm" grow>
      <MarkdownToolbar editor={bodyEditor} />
      <Column gap="sm" style={isKeyboardVisible && styles.hidden}>
        {isIncomplete && (
          <Notice tone="error" message={t('posts.incomplete')} />
        )}
        <Row gap="md" wrap>
          {buttons}
        </Row>
      </Column>
    </Column>
  );

  return (
    <>
      {/* Unmounting the fields would drop a running upload of the cover. */}
      <Column grow style={hidesFields && styles.hidden}>
        <FormBody footer={!hidesFields && footer}>
          {notice}
          <PostFields
            control={form.control}
            isNews={draft.content.kind === 'news'}
            bodyEditor={bodyEditor}
            onUploadingChange={setIsUploadingCover}
          />
        </FormBody>
      </Column>
      {hidesFields && (
        <>
          <ScrollContent>
            {notice}
            {isReadOnly && (
              <Notice icon={icons.Lock} message={t('posts.notices.readOnly')} />
            )}
            <PostPreview content={draft.content} />
          </ScrollContent>
          <BottomBar>{buttons}</BottomBar>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
