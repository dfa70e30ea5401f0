import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import '@/i18n';
import { iconFont } from '@/components/Icon';
import { ToastHost } from '@/components/toast';
import { installDoubleClickGuard } from '@/lib/double-click-guard';
import { HandInsContext, type HandIns } from '@/lib/hand-ins';
import { connectTo } from '@/lib/http';
import { watchDevice } from '@/lib/network';
import { restoreSession, useStanding } from '@/lib/session';
import { fonts } from '@/styles';
import { paperTheme } from '@/styles/paper-theme';
import { prepareSurface } from '@/styles/surface';
import heavy from '../assets/fonts/PlusJakartaSans-ExtraBold.ttf';
import regular from '../assets/fonts/PlusJakartaSans-Regular.ttf';
import semibold from '../assets/fonts/PlusJakartaSans-SemiBold.ttf';
import { Root } from './navigation/Root';

const FONT_FILES = {
  [fonts.regular]: regular,
  [fonts.semibold]: semibold,
  [fonts.heavy]: heavy,
  ...iconFont,
};

function Launch(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = useStanding((standing) => standing.ready) && (fontsLoaded || fontError !== null);
  useEffect(() => void restoreSession(), []);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return ready && <Root />;
}

export function createApp(handIns: HandIns): ComponentType {
  void preventAutoHideAsync();
  prepareSurface();
  installDoubleClickGuard();
  watchDevice();
  connectTo(handIns.serverOrigin, handIns.httpAdapter);

  return function App() {
    return (
      <HandInsContext value={handIns}>
        <SafeAreaProvider>
          <ThemeProvider theme={paperTheme}>
            <StatusBar style="dark" />
            <Launch />
            <ToastHost />
          </ThemeProvider>
        </SafeAreaProvider>
      </HandInsContext>
    );
  };
}
