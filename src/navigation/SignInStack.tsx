import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccessDeniedScreen } from '../screens/signIn/AccessDeniedScreen';
import { CodeScreen } from '../screens/signIn/CodeScreen';
import { EmailScreen } from '../screens/signIn/EmailScreen';
import type { SignInParamList } from '../screens/signIn/params';
import { ServerAddressScreen } from '../screens/signIn/ServerAddressScreen';
import { useAuth } from '../session/AuthProvider';

const Stack = createNativeStackNavigator<SignInParamList>();

export function SignInStack() {
  const { serverAddress } = useAuth();
  return (
    <Stack.Navigator
      initialRouteName={serverAddress ? 'Email' : 'ServerAddress'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="AccessDenied" component={AccessDeniedScreen} />
      <Stack.Screen name="ServerAddress" component={ServerAddressScreen} />
    </Stack.Navigator>
  );
}
