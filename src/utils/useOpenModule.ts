import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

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

/**
 * Calls `onOpen` each time a dashboard card opens this module. A module stays mounted on its
 * last tab, so `onOpen` selects the tab that the card summarises.
 */
export function useDashboardLink(onOpen: () => void): void {
  const { params } = useRoute();
  const handleOpen = useEffectEvent(onOpen);
  useEffect(() => {
    if (params && 'fromDashboard' in params) {
      handleOpen();
    }
  }, [params]);
}
