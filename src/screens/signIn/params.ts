import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Challenge } from '../../session/requestChallenge';

export type SignInParamList = {
  Email: undefined;
  Code: { email: string; challenge: Challenge };
  AccessDenied: { email: string };
  ServerAddress: undefined;
};

export type SignInScreenProps<Name extends keyof SignInParamList> =
  NativeStackScreenProps<SignInParamList, Name>;
