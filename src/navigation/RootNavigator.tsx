import {
  createStaticNavigation,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { UploadProvider } from '../components/media/UploadProvider';
import { ConfirmProvider } from '../components/ui/ConfirmProvider';
import { SheetProvider } from '../components/ui/SheetProvider';
import { useColors } from '../constants/theme';
import { DraftsProvider } from '../drafts/DraftsProvider';
import { ExportProvider } from '../exports/ExportProvider';
import { WelcomeScreen } from '../screens/signIn/WelcomeScreen';
import { useAuth } from '../session/AuthProvider';
import { SessionProvider } from '../session/SessionProvider';
import { AppStack } from './AppStack';
import { SignInStack } from './SignInStack';

const AppNavigation = createStaticNavigation(AppStack);

export function RootNavigator() {
  const { session } = useAuth();
  const theme = useNavigationTheme();

  if (!session) {
    return (
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <SignInStack />
      </NavigationContainer>
    );
  }
  // A new role starts a new tree, so that no screen of the old role stays open.
  return (
    <SessionProvider key={session.account.role} session={session}>
      <FeatureProviders>
        {session.account.name ? (
          <AppNavigation theme={theme} documentTitle={{ enabled: false }} />
        ) : (
          <WelcomeScreen />
        )}
      </FeatureProviders>
    </SessionProvider>
  );
}

// Sheets render in `SheetProvider`, so what their content reads must be provided above it.
function FeatureProviders({ children }: PropsWithChildren) {
  return (
    <UploadProvider>
      <DraftsProvider>
        <SheetProvider>
          <ConfirmProvider>
            <ExportProvider>{children}</ExportProvider>
          </ConfirmProvider>
        </SheetProvider>
      </DraftsProvider>
    </UploadProvider>
  );
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    ...DefaultTheme,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.surface,
      border: colors.border,
    },
  };
}
