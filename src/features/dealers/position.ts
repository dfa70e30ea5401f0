import { useQuery } from '@tanstack/react-query';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useEffect, useState } from 'react';
import type { Point } from '@domain/dealers/geography';

const SLOW_AFTER_MS = 5000;
const FRESH_FOR_MS = 5 * 60_000;

type Fix = { status: 'asking' | 'slow' | 'found' | 'denied' | 'unavailable'; point?: Point };

export type Position = Fix & { retry: () => unknown };

async function locate(): Promise<Fix> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return { status: 'denied' };
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { status: 'found', point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}

/** Where the device is. It is held in memory only. Without `ask`, this gives only what another screen has found. */
export function usePosition({ ask }: { ask: boolean }): Position {
  const { data, refetch } = useQuery({
    queryKey: ['position'],
    queryFn: locate,
    enabled: ask,
    staleTime: FRESH_FOR_MS,
    // The permission prompt itself takes the focus away and gives it back.
    refetchOnWindowFocus: false,
    networkMode: 'always',
  });
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!ask) return undefined;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [ask]);
  return { status: data?.status ?? (slow ? 'slow' : 'asking'), point: data?.point, retry: refetch };
}
