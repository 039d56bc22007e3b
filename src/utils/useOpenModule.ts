import { useNavigation } from '@react-navigation/native';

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

/** Returns the function that closes any pushed screens and shows a module. */
export function useOpenModule(): (name: ModuleName) => void {
  const navigation = useNavigation();
  return name =>
    navigation.navigate(
      'Main',
      { screen: 'Modules', params: { screen: name } },
      { pop: true },
    );
}
