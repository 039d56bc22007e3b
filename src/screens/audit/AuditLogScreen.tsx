import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAuditSource } from '../../api/audit';
import { usePagedQuery } from '../../api/hooks';
import type { AuditEntryRead } from '../../api/schema';
import { getUserSource } from '../../api/users';
import { getAuditColumns } from '../../components/audit/auditColumns';
import { AUDITED_ENTITIES, AuditRow } from '../../components/audit/AuditRow';
import {
  FilterBar,
  FilterChip,
  icons,
  PeriodChip,
  QueryList,
  Screen,
} from '../../components/ui';
import { getUserName } from '../../components/users/getUserName';
import { ExportButton } from '../../exports/ExportButton';
import { formatDay } from '../../utils/dateFormats';
import { splitInstant } from '../../utils/dates';
import { getPeriodRange, type Period } from '../../utils/periods';

const DETAIL_ROUTES: Record<string, 'DonationDetail' | 'UserDetail'> = {
  donation: 'DonationDetail',
  user: 'UserDetail',
};
// The person filter offers all staff, so one page holds them all.
const STAFF_FILTER = { staffOnly: true, limit: 500 };

/** The params fix the log's scope; the chips narrow it further. */
export function AuditLogScreen({
  route: { params: scope },
}: StaticScreenProps<{
  entity?: string;
  entityId?: string;
  actorId?: string;
}>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [entity, setEntity] = useState<string>();
  const [actorId, setActorId] = useState<string>();
  const [period, setPeriod] = useState<Period>('allTime');
  const range = getPeriodRange(period);
  const source = getAuditSource({ entity, actorId, ...range, ...scope });
  const staff = usePagedQuery(getUserSource(STAFF_FILTER)).data ?? [];

  function getOpenHandler(entry: AuditEntryRead) {
    const routeName = DETAIL_ROUTES[entry.entity];
    return routeName && !scope.entityId
      ? () =>
          navigation.dispatch(
            StackActions.push(routeName, { id: entry.entityId }),
          )
      : undefined;
  }

  return (
    <Screen
      title={t(scope.entityId ? 'audit.history' : 'audit.title')}
      fill="surface"
      actions={
        <ExportButton
          fileName={['audit-log', range.dateFrom, range.dateTo]
            .filter(Boolean)
            .join('_')}
          description={t('audit.exportHint')}
          rows={source}
          columns={getAuditColumns()}
        />
      }
    >
      <FilterBar>
        <PeriodChip value={period} onChange={setPeriod} />
        {!scope.entity && !scope.entityId && (
          <FilterChip
            label={t('audit.record')}
            options={AUDITED_ENTITIES.map(value => ({
              value,
              label: t(`audit.entities.${value}`),
            }))}
            value={entity}
            onChange={setEntity}
          />
        )}
        {!scope.actorId && (
          <FilterChip
            label={t('audit.actor')}
            options={staff.map(user => ({
              value: user.id,
              label: getUserName(user),
            }))}
            value={actorId}
            onChange={setActorId}
          />
        )}
      </FilterBar>
      <QueryList
        query={usePagedQuery(source)}
        getKey={entry => entry.id}
        getSectionTitle={entry => formatDay(splitInstant(entry.at).date)}
        isFiltered={Boolean(entity || actorId) || period !== 'allTime'}
        renderItem={entry => (
          <AuditRow entry={entry} onPress={getOpenHandler(entry)} />
        )}
        empty={{
          icon: icons.History,
          title: t('audit.empty'),
          message: t('audit.emptyHint'),
        }}
      />
    </Screen>
  );
}
