import { ProfileScreen } from '../../screens/settings/ProfileScreen';
import { SessionsScreen } from '../../screens/settings/SessionsScreen';

export const settingsScreens = {
  Profile: ProfileScreen,
  Sessions: SessionsScreen,
};
