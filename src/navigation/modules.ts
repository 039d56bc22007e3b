import type { ComponentType } from 'react';

import { useDashboard } from '../api/dashboard';
import type { DashboardRead, Permission, Role } from '../api/schema';
import { icons, type IconComponent } from '../components/ui';
import { BroadcastsScreen } from '../screens/broadcasts/BroadcastsScreen';
import { CommentsScreen } from '../screens/comments/CommentsScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { DonationsScreen } from '../screens/donations/DonationsScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { GalleryScreen } from '../screens/gallery/GalleryScreen';
import { ImpactScreen } from '../screens/impact/ImpactScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { ArticlesScreen } from '../screens/posts/ArticlesScreen';
import { NewsScreen } from '../screens/posts/NewsScreen';
import { RegistrationsScreen } from '../screens/registrations/RegistrationsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { UsersScreen } from '../screens/users/UsersScreen';
import { VolunteersScreen } from '../screens/volunteers/VolunteersScreen';
import { useSession } from '../session/AuthProvider';
import type { ModuleName } from '../utils/useOpenModule';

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

const MODULES: Module[] = [
  { name: 'Dashboard', screen: DashboardScreen, icon: icons.House },
  {
    name: 'Donations',
    screen: DonationsScreen,
    icon: icons.IndianRupee,
    permissions: ['donations'],
  },
  {
    name: 'Users',
    screen: UsersScreen,
    icon: icons.Users,
    group: 'people',
    permissions: ['users'],
  },
  {
    name: 'Volunteers',
    screen: VolunteersScreen,
    icon: icons.HandHeart,
    group: 'people',
    permissions: ['volunteers'],
    getCount: dashboard => dashboard.pendingVolunteers,
  },
  {
    name: 'Inbox',
    screen: InboxScreen,
    icon: icons.Inbox,
    group: 'people',
    permissions: ['inbox'],
    getCount: dashboard => dashboard.unreadInquiries,
    isCountUrgent: true,
  },
  {
    name: 'Registrations',
    screen: RegistrationsScreen,
    icon: icons.ClipboardList,
    group: 'people',
    permissions: ['registrations'],
    getCount: dashboard => dashboard.newRegistrations,
  },
  {
    name: 'Events',
    screen: EventsScreen,
    icon: icons.CalendarDays,
    group: 'programmes',
    permissions: ['events'],
  },
  {
    name: 'Broadcasts',
    screen: BroadcastsScreen,
    icon: icons.Bell,
    group: 'programmes',
    permissions: ['broadcasts'],
  },
  {
    name: 'Articles',
    screen: ArticlesScreen,
    icon: icons.BookOpen,
    group: 'publishing',
    permissions: ['publishing'],
  },
  {
    name: 'Comments',
    screen: CommentsScreen,
    icon: icons.MessageSquare,
    group: 'publishing',
    permissions: ['comments'],
    getCount: dashboard => dashboard.pendingComments,
  },
  {
    name: 'News',
    screen: NewsScreen,
    icon: icons.Newspaper,
    group: 'publishing',
    permissions: ['publishing'],
  },
  {
    name: 'Gallery',
    screen: GalleryScreen,
    icon: icons.Images,
    group: 'publishing',
    permissions: ['publishing'],
  },
  {
    name: 'Impact',
    screen: ImpactScreen,
    icon: icons.Sparkles,
    group: 'publishing',
    permissions: ['impact_counters', 'publishing', 'testimonials'],
    getCount: dashboard => dashboard.pendingTestimonials,
  },
  { name: 'Settings', screen: SettingsScreen, icon: icons.Settings },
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
  );
}

/** Returns the function that gives the number of entries waiting in a module. */
export function useModuleCounts(): (module: Module) => number {
  const { data } = useDashboard();
  return module => (data && module.getCount?.(data)) ?? 0;
}
