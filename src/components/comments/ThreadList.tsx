import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useThreads } from '../../api/comments';
import type { ThreadRead } from '../../api/schema';
import { FilterBar, icons, QueryList, SearchField } from '../ui';
import { ThreadRow } from './ThreadRow';

/** The posts that devotees can comment on or have commented on, with a search. */
export function ThreadList({
  onSelect,
}: {
  onSelect(thread: ThreadRead): void;
}) {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  return (
    <>
      <FilterBar
        search={
          <SearchField
            placeholder={t('comments.search')}
            onSearch={setSearch}
          />
        }
      />
      <QueryList
        query={useThreads(search)}
        isFiltered={search !== undefined}
        getKey={thread => thread.postId}
        renderItem={thread => (
          <ThreadRow thread={thread} onPress={() => onSelect(thread)} />
        )}
        empty={{
          icon: icons.BookOpen,
          title: t('comments.empty.threads'),
          message: t('comments.empty.threadsHint'),
        }}
      />
    </>
  );
}
