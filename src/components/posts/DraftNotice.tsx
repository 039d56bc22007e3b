import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import { getSyncState, type Draft } from '../../drafts/draft';
import { useDraftServices } from '../../drafts/DraftsProvider';
import { getErrorText } from '../../i18n/errorText';
import { Button, Notice } from '../ui';

type Props = {
  draft: Draft;
  /** Whether the server no longer has the draft's post. */
  isDeleted: boolean;
  /** Whether the draft replaced a deleted post. */
  isRecreated: boolean;
};

/** Explains whatever stands between a draft and the server. */
export function DraftNotice({ draft, isDeleted, isRecreated }: Props) {
  const { t } = useTranslation();
  const { store } = useDraftServices();
  const syncState = getSyncState(draft);
  if (syncState === 'storageFailure') {
    return <Notice tone="error" message={t('posts.notices.storageFailure')} />;
  }
  if (syncState === 'conflict') {
    return (
      <Notice tone="warning" message={t('errors.post_version_conflict')} />
    );
  }
  if (syncState === 'refused') {
    return (
      <Notice
        tone="error"
        title={t('posts.notices.refused')}
        message={
          hasErrorCode(draft.refusal, 'invalid_input')
            ? t('posts.notices.invalidFields')
            : getErrorText(draft.refusal)
        }
      />
    );
  }
  if (isDeleted) {
    return (
      <Notice tone="warning" message={t('posts.notices.deleted')}>
        <Button
          variant="link"
          label={t('posts.notices.keepAsNew')}
          onPress={() => store.detachFromPost(draft.id)}
        />
      </Notice>
    );
  }
  return isRecreated ? <Notice message={t('posts.notices.recreated')} /> : null;
}
