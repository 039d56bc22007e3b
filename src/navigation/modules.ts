import type { ComponentType } from 'react';

import { useDashboard } from '../api/dashboard';
import type { DashboardRead, Permission, Role } from '../api/schema';
import { icons, type IconComponent } from '../components/ui';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { DonationsScreen } from '../screens/donations/DonationsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useSession } from '../session/AuthProvider';
import type { ModuleName } from '../utils/useOpenModule';
import { broadcastModules } from './routes/broadcasts';
import { eventModules } from './routes/events';
import { galleryModules } from './routes/gallery';
import { peopleModules } from './routes/people';
import { postModules } from './routes/posts';

export type Module = {
  name: ModuleName;
  screen: ComponentType;
  icon: IconComponent;
  group?: 'people' | 'programmes' | 'publishing';
  /** The user needs one of these. Without the list, all staff may open the module. */
  permissions?: Permission[];
  getCount?(dashboard: DashboardRead): number | null | undefined;
  isCountUrgent?: boolean;
};

const SCREENS: Partial<Record<ModuleName, ComponentType>> = {
  Dashboard: DashboardScreen,
  Donations: DonationsScreen,
  Settings: SettingsScreen,
  ...broadcastModules,
  ...eventModules,
  ...galleryModules,
  ...peopleModules,
  ...postModules,
};

const MODULES: Omit<Module, 'screen'>[] = [
  { name: 'Dashboard', icon: icons.House },
  { name: 'Donations', icon: icons.IndianRupee, permissions: ['donations'] },
  { name: 'Users', icon: icons.Users, group: 'people', permissions: ['users'] },
  {
    name: 'Volunteers',
    icon: icons.HandHeart,
    group: 'people',
    permissions: ['volunteers'],
    getCount: dashboard => dashboard.pendingVolunteers,
  },
  {
    name: 'Inbox',
    icon: icons.Inbox,
    group: 'people',
    permissions: ['inbox'],
    getCount: dashboard => dashboard.unreadInquiries,
    isCountUrgent: true,
  },
  {
    name: 'Registrations',
    icon: icons.ClipboardList,
    group: 'people',
    permissions: ['registrations'],
    getCount: dashboard => dashboard.newRegistrations,
  },
  {
    name: 'Events',
    icon: icons.CalendarDays,
    group: 'programmes',
    permissions: ['events'],
  },
  {
    name: 'Broadcasts',
    icon: icons.Bell,
    group: 'programmes',
    permissions: ['broadcasts'],
  },
  {
    name: 'Articles',
    icon: icons.BookOpen,
    group: 'publishing',
    permissions: ['publishing'],
  },
  {
    name: 'Comments',
    icon: icons.MessageSquare,
    group: 'publishing',
    permissions: ['comments'],
    getCount: dashboard => dashboard.pendingComments,
  },
  {
    name: 'News',
    icon: icons.Newspaper,
    group: 'publishing',
    permissions: ['publishing'],
  },
  {
    name: 'Gallery',
    icon: icons.Images,
    group: 'publishing',
    permissions: ['publishing'],
  },
  {
    name: 'Impact',
    icon: icons.Sparkles,
    group: 'publishing',
    permissions: ['impact_counters', 'publishing', 'testimonials'],
    getCount: dashboard => dashboard.pendingTestimonials,
  },
  { name: 'Settings', icon: icons.Settings },
];

/** The role's busiest modules, which the tab bar shows between Home and More. */
export const TAB_MODULES_BY_ROLE: Record<Role, ModuleName[]> = {
  super_admin: ['Donations', 'Events', 'Inbox'],
  content_editor: ['Articles', 'Events', 'Broadcasts'],
  moderator: ['Inbox', 'Comments', 'Volunteers'],
  devotee: [],
};

/** The modules that the signed-in user may open, in drawer order. */
export function useModules(): Module[] {
  const { permissions } = useSession().account;
  return MODULES.filter(
    module =>
      module.permissions?.some(permission =>
        permissions.includes(permission),
      ) ?? true,
  ).flatMap(module => {
    const screen = SCREENS[module.name];
    return screen ? [{ ...module, screen }] : [];
  });
}

/** Returns the function that gives the number of entries waiting in a module. */
export function useModuleCounts(): (module: Module) => number {
  const { data } = useDashboard();
  return module => (data && module.getCount?.(data)) ?? 0;
}
