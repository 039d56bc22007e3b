import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePagedQuery } from '../../api/hooks';
import { roleValues, type Role, type UserRead } from '../../api/schema';
import { getUserSource, useUserCounts } from '../../api/users';
import { sumCounts } from '../../components/people/sumCounts';
import {
  Button,
  DataTable,
  FilterBar,
  FilterChip,
  IconButton,
  icons,
  QueryList,
  Row,
  Screen,
  SearchField,
  SegmentedControl,
  Text,
  useColumnCount,
} from '../../components/ui';
import {
  getUserExportColumns,
  getUserTableColumns,
} from '../../components/users/userColumns';
import { UserRow, UserTile } from '../../components/users/UserItems';
import { spacing } from '../../constants/theme';
import { ExportButton } from '../../exports/ExportButton';
import { usePreference } from '../../session/PreferencesProvider';

const VIEWS = ['cards', 'grid', 'table'] as const;
const VIEW_ICONS = {
  cards: icons.Rows3,
  grid: icons.LayoutGrid,
  table: icons.Table2,
};

export function UsersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = usePreference('usersView', VIEWS);
  const [search, setSearch] = useState<string>();
  const [role, setRole] = useState<Role>();
  const [active, setActive] = useState<boolean>();
  const [isDescending, setIsDescending] = useState(false);
  const filter = { search, role, active };
  // Undefined keeps the default list's key equal to the export's, which reads it when offline.
  const descending = isDescending || undefined;
  const counts = useUserCounts(filter).data;
  const gridColumnCount = useColumnCount(160);

  const openUser = (user: UserRead) =>
    navigation.navigate('UserDetail', { id: user.id, user });
  const addAction = {
    label: t('users.add'),
    onPress: () => navigation.navigate('UserForm', {}),
  };
  const listProps = {
    query: usePagedQuery(getUserSource({ ...filter, descending })),
    getKey: (user: UserRead) => user.id,
    isFiltered: Object.values(filter).some(value => value !== undefined),
    empty: {
      icon: icons.Users,
      title: t('users.empty'),
      message: t('users.emptyHint'),
      action: addAction,
    },
  };

  return (
    <Screen
      title={t('shell.modules.Users')}
      leading="menu"
      fill="surface"
      actions={
        <>
          <ExportButton
            fileName="users"
            description={t('users.exportHint')}
            rows={getUserSource({})}
            columns={getUserExportColumns()}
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
      <FilterBar
        search={
          <SearchField placeholder={t('people.search')} onSearch={setSearch} />
        }
        trailing={
          <SegmentedControl
            options={VIEWS.map(value => ({
              value,
              label: t(`common.views.${value}`),
              icon: VIEW_ICONS[value],
            }))}
            value={view}
            onChange={setView}
          />
        }
      >
        <FilterChip
          label={t('users.role')}
          options={roleValues.map(value => ({
            value,
            label: t(`common.roles.${value}`),
          }))}
          value={role}
          onChange={setRole}
        />
        <FilterChip
          label={t('common.status')}
          options={[
            { value: true, label: t('users.active') },
            { value: false, label: t('users.inactive') },
          ]}
          value={active}
          onChange={setActive}
        />
      </FilterBar>
      <Row justify="space-between" style={styles.summary}>
        <Text variant="small" color="textSecondary">
          {counts && t('users.count', { count: sumCounts(counts) })}
        </Text>
        <Button
          variant="link"
          icon={isDescending ? icons.ArrowDown : icons.ArrowUp}
          label={t(isDescending ? 'users.descending' : 'users.ascending')}
          onPress={() => setIsDescending(!isDescending)}
        />
      </Row>
      {view === 'cards' && (
        <QueryList
          {...listProps}
          renderItem={user => (
            <UserRow user={user} onPress={() => openUser(user)} />
          )}
        />
      )}
      {view === 'grid' && (
        <QueryList
          {...listProps}
          layout="cards"
          columnCount={gridColumnCount}
          renderItem={user => (
            <UserTile user={user} onPress={() => openUser(user)} />
          )}
        />
      )}
      {view === 'table' && (
        <DataTable
          {...listProps}
          columns={getUserTableColumns()}
          onOpen={openUser}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, marginTop: -spacing.xs },
});
