import { createDrawerNavigator } from '@react-navigation/drawer';
import { getStateFromPath, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ShellContext, type Shell } from '@/components/page-context';
import { OfflineStrip } from '@/features/sync/components/OfflineStrip';
import { useWording } from '@/features/wording/wording.api';
import { useSize } from '@/lib/layout';
import { colors } from '@/styles';
import { container, goBack, notePlace, openSyncScreen, useScreens, type DrawerRoutes } from './navigator';
import { useScreenRefresh } from './refresh';
import { isSignedOutPath, returnAddress } from './return-address';
import { screenLayout } from './screen-layout';
import { destinationOf, useScreenPreload } from './screens';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { navigationTheme } from './theme';

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();

const DRAWER_WIDTHS = { phone: 280, tablet: 96, desktop: 236 };
const shell: Shell = { banner: <OfflineStrip onPress={openSyncScreen} />, tabBar: <TabBar />, goBack };

const readAddress: typeof getStateFromPath = (path, config) => {
  returnAddress.wanted = false;
  return getStateFromPath(isSignedOutPath(path) ? returnAddress.path : path, config);
};

function Screens(): ReactNode {
  // Fetched now, so that licensed wording is on the device before it goes offline.
  useWording();
  useScreenPreload();
  return (
    <View role="main" style={styles.main}>
      <Stack.Navigator
        initialRouteName="Home"
        screenOptions={{ headerShown: false }}
        screenLayout={screenLayout}
      >
        {useScreens().map(({ name, under, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={({ route }) => ({ animation: name === under && !route.params ? 'none' : 'default' })}
          />
        ))}
      </Stack.Navigator>
    </View>
  );
}

export function SignedIn(): ReactNode {
  const { t } = useTranslation();
  const size = useSize();
  const refresh = useScreenRefresh();
  const { left } = useSafeAreaInsets();
  const paths = Object.fromEntries(useScreens().map(({ name, path }) => [name, path]));
  const linking: LinkingOptions<DrawerRoutes> = {
    prefixes: [createURL('/')],
    config: { screens: { Main: { screens: paths } } },
    getStateFromPath: readAddress,
  };
  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      theme={navigationTheme}
      onReady={notePlace}
      onStateChange={notePlace}
      // Titles are kept in the browser's history, so they never name a client.
      documentTitle={{
        formatter: (_options, route) => `${t(`nav.${destinationOf(route?.name)}`)} · ${t('appName')}`,
      }}
    >
      <ShellContext value={{ ...shell, refresh }}>
        <Drawer.Navigator
          drawerContent={() => <Sidebar />}
          screenOptions={{
            headerShown: false,
            swipeEnabled: false,
            drawerType: size === 'phone' ? 'front' : 'permanent',
            drawerStyle: { width: DRAWER_WIDTHS[size] + left },
            overlayColor: colors.scrim,
          }}
        >
          <Drawer.Screen name="Main" component={Screens} />
        </Drawer.Navigator>
      </ShellContext>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
