import { useNavigation, useRoute } from '@react-navigation/native';

export type ModuleName =
  | 'Dashboard'
  | 'Donations'
  | 'Users'
  | 'Volunteers'
  | 'Inbox'
  | 'Registrations'
  | 'Events'
  | 'Broadcasts'
  | 'Articles'
  | 'Comments'
  | 'News'
  | 'Gallery'
  | 'Impact'
  | 'Settings';

/** Returns the function with which a dashboard card opens its module. */
export function useOpenModule(): (name: ModuleName) => void {
  const navigation = useNavigation();
  return name =>
    navigation.navigate(
      'Main',
      {
        screen: 'Modules',
        params: { screen: name, params: { fromDashboard: true } },
      },
      { pop: true },
    );
}

export function isDashboardLink(params: object | undefined): boolean {
  return params !== undefined && 'fromDashboard' in params;
}

/** Returns whether a dashboard card opened this module, which then starts on the card's tab. */
export function useIsFromDashboard(): boolean {
  return isDashboardLink(useRoute().params);
}
