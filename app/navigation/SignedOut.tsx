import {
  createNavigationContainerRef,
  getStateFromPath,
  NavigationContainer,
  StackActions,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShellContext, type Shell } from '@/components/page-context';
import type { SignedOutRoutes } from '@/lib/routes';
import { useStanding } from '@/lib/session';
import CodeSignIn from '../code-sign-in';
import ForgotPassword from '../forgot-password';
import SignIn from '../sign-in';
import SignUp from '../sign-up';
import Welcome from '../welcome';
import { isSignedOutPath, returnAddress, SIGNED_OUT_PATHS } from './return-address';
import { screenLayout } from './screen-layout';
import { navigationTheme } from './theme';

const Stack = createNativeStackNavigator<SignedOutRoutes>();
const container = createNavigationContainerRef<SignedOutRoutes>();

const linking: LinkingOptions<SignedOutRoutes> = {
  prefixes: [createURL('/')],
  config: { screens: SIGNED_OUT_PATHS },
  getStateFromPath(path, config) {
    if (isSignedOutPath(path)) return getStateFromPath(path, config);
    returnAddress.path = returnAddress.wanted || useStanding.getState().expiredEmail ? path : '/';
    return undefined;
  },
};

const shell: Shell = {
  goBack: () =>
    container.canGoBack() ? container.goBack() : container.dispatch(StackActions.replace('Welcome')),
};

export default function SignedOut(): ReactNode {
  const { t } = useTranslation();
  const expired = useStanding((standing) => standing.expiredEmail !== undefined);
  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <ShellContext value={shell}>
        <Stack.Navigator
          initialRouteName={expired ? 'SignIn' : 'Welcome'}
          screenOptions={{ headerShown: false }}
          screenLayout={screenLayout}
        >
          <Stack.Screen name="Welcome" component={Welcome} />
          <Stack.Screen name="SignIn" component={SignIn} />
          <Stack.Screen name="SignUp" component={SignUp} />
          <Stack.Screen name="CodeSignIn" component={CodeSignIn} />
          <Stack.Screen name="ForgotPassword" component={ForgotPassword} />
        </Stack.Navigator>
      </ShellContext>
    </NavigationContainer>
  );
}
