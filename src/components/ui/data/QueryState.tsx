import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { hasErrorCode } from '../../../api/errors';
import { useColors } from '../../../constants/theme';
import { getErrorText } from '../../../i18n/errorText';
import { useIsOnline } from '../../../offline/connectivity';
import * as icons from '../icons';
import { Skeleton } from '../Skeleton';
import { StateMessage } from '../StateMessage';
import { showErrorToast } from '../toast';

/** The part of a `useApiQuery` or `usePagedQuery` result that the shared views read. */
export type DataQuery<T> = {
  data: T | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch(): Promise<{ error: Error | null }>;
};

/** Returns the data to show. Cached data outlives a failed refetch, but not a 403 or a 404. */
export function getVisibleData<T>({
  data,
  error,
}: DataQuery<T>): T | undefined {
  return hasErrorCode(error, 'forbidden', 'not_found') ? undefined : data;
}

/** What to show while a query has no visible data. */
export function QueryState({ query }: { query: DataQuery<unknown> }) {
  const { t } = useTranslation();
  const { error } = query;
  if (hasErrorCode(error, 'forbidden')) {
    return (
      <StateMessage
        icon={icons.Lock}
        tone="neutral"
        title={t('common.states.forbidden')}
        message={t('errors.forbidden')}
      />
    );
  }
  if (hasErrorCode(error, 'not_found')) {
    return (
      <StateMessage
        icon={icons.SearchX}
        tone="neutral"
        title={t('common.states.deleted')}
        message={t('errors.not_found')}
      />
    );
  }
  if (query.isPaused) {
    return (
      <StateMessage
        icon={icons.CloudOff}
        tone="warning"
        title={t('common.states.notSynced')}
        message={t('common.states.notSyncedHint')}
      />
    );
  }
  if (error) {
    return (
      <StateMessage
        icon={icons.TriangleAlert}
        tone="error"
        title={t('common.states.failed')}
        message={getErrorText(error)}
        action={{
          label: t('common.tryAgain'),
          variant: 'neutral',
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  return <Skeleton />;
}

type RefreshProps = Omit<RefreshControlProps, 'refreshing'> & {
  query: DataQuery<unknown>;
};

/** Pull to refresh. On Android the scroll view hands itself in through the other props. */
export function QueryRefreshControl({ query, ...props }: RefreshProps) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) {
      showErrorToast(error);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refresh}
      colors={[colors.primaryText]}
      tintColor={colors.primaryText}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
