import type { InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { LinkVerificationContext, usePendingEmail, useSignInLinkListener } from '../onboarding';
import type { SignInParamList } from '../routes';
import { CheckMailScreen } from '../screens/CheckMailScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<SignInParamList>();

function buildAwaitingLinkState(email: string): InitialState {
  const params = { email };
  return {
    routes: [{ name: 'Welcome' }, { name: 'SignIn', params }, { name: 'CheckMail', params }],
  };
}

export function SignInNavigator(): ReactNode {
  const verification = useSignInLinkListener();
  const { data: email, isPending } = usePendingEmail();
  if (isPending) return null;

  return (
    <LinkVerificationContext value={verification}>
      <ThemedNavigationContainer initialState={email ? buildAwaitingLinkState(email) : undefined}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="CheckMail" component={CheckMailScreen} />
        </Stack.Navigator>
      </ThemedNavigationContainer>
    </LinkVerificationContext>
  );
}
