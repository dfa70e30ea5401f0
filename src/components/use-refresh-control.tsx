import { use, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/styles';
import { ShellContext } from './page-context';
import { useAction } from './use-action';

/** Pull to refresh, for a scroll view's `refreshControl`. Undefined on the web and outside the signed-in navigator. */
export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { refresh } = use(ShellContext);
  const { run, busy } = useAction(() => refresh?.());
  if (!refresh || Platform.OS === 'web') return undefined;
  return <RefreshControl refreshing={busy} onRefresh={run} tintColor={colors.teal} colors={[colors.teal]} />;
}
