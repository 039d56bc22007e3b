import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DrawerActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CountBadge,
  Icon,
  icons,
  Text,
  Touchable,
  type IconComponent,
} from '../components/ui';
import { createStyles, spacing } from '../constants/theme';
import { useSession } from '../session/AuthProvider';
import { TAB_MODULES_BY_ROLE, useModuleCounts, useModules } from './modules';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const modules = useModules();
  const getCount = useModuleCounts();
  const tabNames = [
    'Dashboard',
    ...TAB_MODULES_BY_ROLE[useSession().account.role],
  ];
  const tabModules = tabNames.flatMap(name =>
    modules.filter(module => module.name === name),
  );
  const currentName = state.routes[state.index]?.name;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabModules.map(module => (
        <TabItem
          key={module.name}
          icon={module.icon}
          label={
            module.name === 'Dashboard'
              ? t('shell.home')
              : t(`shell.modules.${module.name}`)
          }
          count={getCount(module)}
          isSelected={module.name === currentName}
          onPress={() => navigation.navigate(module.name)}
        />
      ))}
      <TabItem
        icon={icons.LayoutGrid}
        label={t('shell.more')}
        count={0}
        isSelected={!tabModules.some(module => module.name === currentName)}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    </View>
  );
}

type ItemProps = {
  icon: IconComponent;
  label: string;
  count: number;
  isSelected: boolean;
  onPress(): void;
};

function TabItem({ icon, label, count, isSelected, onPress }: ItemProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={count ? t('shell.withCount', { label, count }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <Icon icon={icon} size={22} color={color} />
      <View style={styles.badge}>
        <CountBadge count={count} isUrgent />
      </View>
      <Text
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  item: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  badge: { position: 'absolute', top: 2, left: '54%' },
}));
