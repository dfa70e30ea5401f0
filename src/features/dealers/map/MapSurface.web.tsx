import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/Button';
import { Column } from '@/components/Stack';
import { colors } from '@/styles';
import type { MapProps } from './map-props';

const loadMap = () => import('./LeafletMap');

/** Fetches Leaflet and the map's data only once a map is on screen. */
export function MapSurface(props: MapProps): ReactNode {
  const { t } = useTranslation(['dealers', 'common']);
  const {
    data: code,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['map-code'],
    queryFn: loadMap,
    staleTime: Infinity,
    structuralSharing: false,
    networkMode: 'always',
  });
  if (code) return <code.LeafletMap {...props} />;
  return (
    <Column fill align="center" justify="center">
      {isError ? (
        <Button variant="outline" icon="refresh" label={t('map.retry')} onPress={refetch} />
      ) : (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.teal} />
      )}
    </Column>
  );
}
