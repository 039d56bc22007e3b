import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { MainNavigator } from './MainNavigator';
import { broadcastScreens } from './routes/broadcasts';
import { donationScreens } from './routes/donations';
import { eventScreens } from './routes/events';
import { galleryScreens } from './routes/gallery';
import { peopleScreens } from './routes/people';
import { postScreens } from './routes/posts';
import { settingsScreens } from './routes/settings';
import { treasuryScreens } from './routes/treasury';

/** Details and forms push over the drawer and the tabs. Each screen's props type its params. */
export const AppStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Main: MainNavigator,
    ...broadcastScreens,
    ...donationScreens,
    ...eventScreens,
    ...galleryScreens,
    ...peopleScreens,
    ...postScreens,
    ...settingsScreens,
    ...treasuryScreens,
  },
});

type AppParamList = StaticParamList<typeof AppStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
