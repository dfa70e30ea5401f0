import { useIsFocused, useNavigation } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ShellContext } from '@/components/page-context';

function ScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const shell = use(ShellContext);
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  // A slow save can resolve after its screen was left. It must not pop whichever screen is on top by then.
  function goBack(): void {
    if (navigation.isFocused()) shell.goBack();
  }

  // Browser history is unbounded, so the web mounts only the focused screen.
  if (!isFocused && Platform.OS === 'web') return null;
  return <ShellContext value={{ ...shell, goBack }}>{children}</ShellContext>;
}

export const screenLayout = ({ children }: { children: ReactElement }): ReactElement => (
  <ScreenLayout>{children}</ScreenLayout>
);
