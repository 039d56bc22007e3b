import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePosts, type PostFilter } from '../../api/posts';
import { newsCategoryValues, postStatusValues } from '../../api/schema';
import { ARTICLE_KINDS } from '../../components/posts/postLabels';
import {
  ServerPostRow,
  UnsyncedDraftRow,
} from '../../components/posts/PostRow';
import {
  FilterBar,
  FilterChip,
  IconButton,
  icons,
  QueryList,
  Screen,
  SearchField,
  type TabScreenProps,
} from '../../components/ui';
import { useDrafts } from '../../drafts/DraftsProvider';
import { mergeDrafts } from '../../drafts/mergeDrafts';

/** The list of news, or of all other posts. */
export function PostListTab({
  isNews,
  ...screenProps
}: TabScreenProps & { isNews: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [userFilter, setUserFilter] = useState<PostFilter>({});
  const filter = { ...userFilter, isNews };
  const query = usePosts(filter);
  const entries = mergeDrafts(query.data, useDrafts() ?? [], filter);
  const section = isNews ? 'news' : 'articles';
  const changeFilter = (changes: PostFilter) =>
    setUserFilter(current => ({ ...current, ...changes }));
  const addAction = {
    label: t(`posts.${section}.add`),
    requiresOnline: false,
    onPress: () => navigation.navigate('PostEditor', { isNews }),
  };

  return (
    <Screen
      {...screenProps}
      fill="surface"
      actions={
        <IconButton icon={icons.Plus} variant="primary" {...addAction} />
      }
    >
      <FilterBar
        search={
          <SearchField
            placeholder={t('posts.search')}
            onSearch={search => changeFilter({ search })}
          />
        }
      >
        {isNews ? (
          <FilterChip
            label={t('posts.category')}
            options={newsCategoryValues.map(value => ({
              value,
              label: t(`posts.categories.${value}`),
            }))}
            value={filter.category ?? undefined}
            onChange={category => changeFilter({ category })}
          />
        ) : (
          <FilterChip
            label={t('posts.kind')}
            options={ARTICLE_KINDS.map(value => ({
              value,
              label: t(`posts.kinds.${value}`),
            }))}
            value={filter.kind ?? undefined}
            onChange={kind => changeFilter({ kind })}
          />
        )}
        <FilterChip
          label={t('common.status')}
          options={postStatusValues.map(value => ({
            value,
            label: t(`posts.statuses.${value}`),
          }))}
          value={filter.status ?? undefined}
          onChange={status => changeFilter({ status })}
        />
      </FilterBar>
      <QueryList
        query={{ ...query, data: entries }}
        isFiltered={Object.values(userFilter).some(Boolean)}
        getKey={entry => entry.id}
        renderItem={entry =>
          'content' in entry ? (
            <UnsyncedDraftRow draft={entry} />
          ) : (
            <ServerPostRow post={entry} />
          )
        }
        empty={{
          icon: isNews ? icons.Newspaper : icons.BookOpen,
          title: t(`posts.${section}.empty`),
          message: t(`posts.${section}.emptyHint`),
          action: addAction,
        }}
      />
    </Screen>
  );
}
