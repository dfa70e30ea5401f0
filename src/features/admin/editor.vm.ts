import { StackActions } from '@react-navigation/native';
import { toast } from '@/components/toast';
import { useAppNavigation } from '@/lib/routes';
import { useRefresh } from './admin.api';
import type { ConsoleSection } from './components/ConsoleNav';

/** The ways out of an editor. One that was opened by its address has nothing behind it, so it goes to its table. */
export function useEditorExit(section: ConsoleSection): {
  leave: () => void;
  finish: (message: string) => void;
} {
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const leave = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.dispatch(StackActions.replace(section));
  return {
    leave,
    finish(message) {
      toast.done(message);
      refresh();
      // A slow save can end after the admin has gone elsewhere.
      if (navigation.isFocused()) leave();
    },
  };
}
