import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDashboard } from '../api/dashboard';
import {
  Avatar,
  Column,
  CountBadge,
  Icon,
  Row,
  Text,
  Touchable,
} from '../components/ui';
import {
  createStyles,
  radius,
  spacing,
  TOUCH_TARGET,
} from '../constants/theme';
import { useSession } from '../session/AuthProvider';
import { useModuleCounts, useModules } from './modules';

export function DrawerContent({
  state,
  navigation,
}: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { account } = useSession();
  const trustName = useDashboard().data?.trustName;
  const modules = useModules();
  const getCount = useModuleCounts();
  const isOpen = useDrawerStatus() === 'open';
  const currentName =
    getFocusedRouteNameFromRoute(state.routes[0] ?? {}) ?? 'Dashboard';

  return (
    <View
      aria-hidden={!isOpen}
      style={[
        styles.drawer,
        { paddingTop: insets.top, paddingLeft: insets.left },
      ]}
    >
      <Row gap="md" style={styles.profile}>
        <Avatar name={account.name} />
        <Column grow>
          <Text weight="semibold" numberOfLines={2}>
            {account.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {[t(`common.roles.${account.role}`), trustName]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
      </Row>
      <ScrollView
        role="menu"
        contentContainerStyle={[
          styles.items,
          { paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        {modules.map((module, index) => {
          const label = t(`shell.modules.${module.name}`);
          const count = getCount(module);
          const isSelected = module.name === currentName;
          const startsGroup =
            index > 0 && module.group !== modules[index - 1]?.group;
          return (
            <Fragment key={module.name}>
              {startsGroup && module.group && (
                <Text
                  variant="caption"
                  weight="semibold"
                  color="textSecondary"
                  style={styles.groupTitle}
                >
                  {t(`shell.groups.${module.group}`)}
                </Text>
              )}
              {startsGroup && !module.group && <View style={styles.divider} />}
              <Touchable
                role="menuitem"
                aria-label={
                  count ? t('shell.withCount', { label, count }) : label
                }
                aria-selected={isSelected}
                style={[styles.item, isSelected && styles.selectedItem]}
                onPress={() => {
                  navigation.navigate('Modules', { screen: module.name });
                  navigation.closeDrawer();
                }}
              >
                <Icon icon={module.icon} color="primaryText" />
                <Text
                  variant="small"
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'primaryText' : 'textBody'}
                  style={styles.label}
                >
                  {label}
                </Text>
                <CountBadge count={count} isUrgent={module.isCountUrgent} />
              </Touchable>
            </Fragment>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  drawer: { flex: 1, backgroundColor: colors.surface },
  profile: {
    padding: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceMuted,
  },
  items: { padding: spacing.sm },
  groupTitle: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: 2,
    textTransform: 'uppercase',
  },
  divider: {
    height: 1,
    margin: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  selectedItem: { backgroundColor: colors.primarySurface },
  label: { flex: 1 },
}));
