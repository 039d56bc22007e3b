import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useBroadcastLog,
  useDeliveryStatus,
  usePendingBroadcasts,
} from '../../api/broadcasts';
import { deliveryResultValues, type DeliveryResult } from '../../api/schema';
import { BroadcastCard } from '../../components/broadcasts/BroadcastCard';
import { DeliveryNotice } from '../../components/broadcasts/DeliveryNotice';
import { getLogSectionTitle, LogRow } from '../../components/broadcasts/LogRow';
import {
  ChoiceChips,
  IconButton,
  icons,
  QueryList,
  Screen,
  Tabs,
  useColumnCount,
} from '../../components/ui';
import { spacing } from '../../constants/theme';

const TAB_NAMES = ['scheduled', 'log'] as const;

type ListProps = { addAction: { label: string; onPress(): void } };

export function BroadcastsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tabName, setTabName] =
    useState<(typeof TAB_NAMES)[number]>('scheduled');
  const List = tabName === 'scheduled' ? ScheduledList : LogList;
  const addAction = {
    label: t('broadcasts.add'),
    onPress: () => navigation.navigate('BroadcastForm', {}),
  };
  return (
    <Screen
      title={t('shell.modules.Broadcasts')}
      leading="menu"
      fill={tabName === 'scheduled' ? 'background' : 'surface'}
      tabs={
        <Tabs
          tabs={TAB_NAMES.map(value => ({
            value,
            label: t(`broadcasts.tabs.${value}`),
          }))}
          value={tabName}
          onChange={setTabName}
        />
      }
      actions={
        <>
          <IconButton
            icon={icons.Tag}
            label={t('topics.title')}
            onPress={() => navigation.navigate('Topics')}
          />
          <IconButton
            icon={icons.Plus}
            variant="primary"
            requiresOnline
            {...addAction}
          />
        </>
      }
    >
      <List addAction={addAction} />
    </Screen>
  );
}

function ScheduledList({ addAction }: ListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisconnected = useDeliveryStatus().data?.isConnected === false;
  return (
    <QueryList
      query={usePendingBroadcasts()}
      layout="cards"
      columnCount={useColumnCount(340)}
      header={isDisconnected ? <DeliveryNotice /> : undefined}
      getKey={broadcast => broadcast.id}
      renderItem={broadcast => (
        <BroadcastCard
          broadcast={broadcast}
          onPress={() =>
            navigation.navigate('BroadcastDetail', {
              id: broadcast.id,
              listed: broadcast,
            })
          }
        />
      )}
      empty={{
        icon: icons.Bell,
        title: t('broadcasts.empty'),
        message: t('broadcasts.emptyHint'),
        action: addAction,
      }}
    />
  );
}

function LogList({ addAction }: ListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [result, setResult] = useState<DeliveryResult>();
  return (
    <QueryList
      query={useBroadcastLog({ result })}
      header={
        <View style={styles.filter}>
          <ChoiceChips
            isScrollable
            options={[
              { value: undefined, label: t('common.all') },
              ...deliveryResultValues.map(value => ({
                value,
                label: t(`broadcasts.results.${value}`),
              })),
            ]}
            value={result}
            onChange={setResult}
          />
        </View>
      }
      isFiltered={result !== undefined}
      getKey={entry => entry.id}
      getSectionTitle={getLogSectionTitle}
      renderItem={entry => (
        <LogRow
          entry={entry}
          onPress={() =>
            navigation.navigate('BroadcastDetail', { id: entry.broadcastId })
          }
        />
      )}
      empty={{
        icon: icons.History,
        title: t('broadcasts.log.empty'),
        message: t('broadcasts.log.emptyHint'),
        action: addAction,
      }}
    />
  );
}

const styles = StyleSheet.create({
  filter: { paddingVertical: spacing.sm },
});
