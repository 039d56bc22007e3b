import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createStyles, spacing, useColors } from '../../../constants/theme';
import { Button } from '../Button';
import * as icons from '../icons';
import { ListSectionHeader } from '../SectionHeader';
import { StateMessage, type StateMessageProps } from '../StateMessage';
import { ListCell } from './ListCell';
import {
  getVisibleData,
  QueryRefreshControl,
  QueryState,
  type DataQuery,
} from './QueryState';
import { useChangedKeys } from './useChangedKeys';

type ListQuery<Item> = DataQuery<Item[]> & {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
};

export type ListProps<Item> = {
  query: ListQuery<Item>;
  getKey(item: Item): string;
  /** One line and the create action, which is disabled while offline unless it says otherwise. */
  empty: StateMessageProps;
  /** Whether a search or a filter applies, so that no rows means "no results". */
  isFiltered?: boolean;
};

type Props<Item> = ListProps<Item> & {
  /** Rows are recycled: keep no state in them that belongs to one item. */
  renderItem(item: Item): ReactNode;
  /** Full-width rows with hairlines, cards with gaps, or tiles with narrow gaps. */
  layout?: 'rows' | 'cards' | 'tiles';
  columnCount?: number;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactElement;
  /** Starts a section at each item whose title differs from the previous item's. */
  getSectionTitle?(item: Item): string;
  listRef?: Ref<FlashListRef<Item>>;
};

/** The virtualised list of every module, with paging, refresh and all of its states. */
export function QueryList<Item>({
  query,
  getKey,
  empty,
  isFiltered,
  renderItem,
  layout = 'rows',
  columnCount = 1,
  header,
  getSectionTitle,
  listRef,
}: Props<Item>) {
  const styles = useStyles();
  const items = getVisibleData(query);
  const changedKeys = useChangedKeys(items?.map(getKey) ?? []);

  function renderCell({ item, index }: { item: Item; index: number }) {
    const previousItem = items?.[index - 1];
    const sectionTitle = getSectionTitle?.(item);
    const startsSection =
      previousItem === undefined ||
      getSectionTitle?.(previousItem) !== sectionTitle;
    return (
      <>
        {sectionTitle !== undefined && startsSection && (
          <ListSectionHeader title={sectionTitle} />
        )}
        <ListCell
          itemKey={getKey(item)}
          changedKeys={changedKeys}
          style={styles[layout]}
        >
          {renderItem(item)}
        </ListCell>
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      key={columnCount}
      data={items}
      numColumns={columnCount}
      keyExtractor={getKey}
      renderItem={renderCell}
      contentContainerStyle={styles[`${layout}Content`]}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles[`${layout}Header`]}
      ListEmptyComponent={
        <ListState query={query} empty={empty} isFiltered={isFiltered} />
      }
      ListFooterComponent={<ListFooter query={query} />}
      refreshControl={<QueryRefreshControl query={query} />}
      onEndReached={() => query.hasNextPage && query.fetchNextPage?.()}
      onEndReachedThreshold={1}
      // Each cell that is rendered ahead of the viewport may download a thumbnail.
      drawDistance={250}
      // New rows arrive at the top, where they must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

export function ListState<Item>({
  query,
  empty,
  isFiltered,
}: Omit<ListProps<Item>, 'getKey'>) {
  const { t } = useTranslation();
  if (getVisibleData(query) === undefined) {
    return <QueryState query={query} />;
  }
  if (isFiltered) {
    return (
      <StateMessage
        icon={icons.SearchX}
        tone="neutral"
        title={t('common.states.noResults')}
        message={t('common.states.noResultsHint')}
      />
    );
  }
  return (
    <StateMessage
      {...empty}
      action={empty.action && { requiresOnline: true, ...empty.action }}
    />
  );
}

function ListFooter<Item>({ query }: { query: ListQuery<Item> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage ? (
        <ActivityIndicator
          color={colors.primaryText}
          aria-label={t('common.loading')}
        />
      ) : (
        <Button
          label={t('common.loadMore')}
          variant="link"
          requiresOnline
          onPress={() => query.fetchNextPage?.()}
        />
      )}
    </View>
  );
}

const CARD_MARGIN = spacing.md / 2;
const TILE_MARGIN = spacing.xs / 2;

const useStyles = createStyles(colors => ({
  rows: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceMuted,
  },
  rowsContent: {},
  rowsHeader: {},
  cards: { padding: CARD_MARGIN, flexGrow: 1 },
  cardsContent: { padding: spacing.lg - CARD_MARGIN },
  cardsHeader: { padding: CARD_MARGIN },
  tiles: { padding: TILE_MARGIN },
  tilesContent: { padding: spacing.lg - TILE_MARGIN },
  tilesHeader: { padding: TILE_MARGIN },
  footer: { minHeight: 64, alignItems: 'center', justifyContent: 'center' },
}));
