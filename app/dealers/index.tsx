import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DEALER_SERVICES } from '@domain/dealers/services';
import { keysOf } from '@domain/terms';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { PageList } from '@/components/PageList';
import { Column, Row } from '@/components/Stack';
import { EmptyView } from '@/components/state/EmptyView';
import { OfflineView } from '@/components/state/ProblemView';
import { DealerCard } from '@/features/dealers/components/DealerCard';
import { DealerMap } from '@/features/dealers/components/DealerMap';
import { PostcodeSearch } from '@/features/dealers/components/PostcodeSearch';
import { NoDealers, SearchStatus } from '@/features/dealers/components/SearchStatus';
import { ServiceFilter } from '@/features/dealers/components/ServiceFilter';
import { ROWS_AT_HAND, useMapAndList } from '@/features/dealers/dealer-map.vm';
import { useLocator } from '@/features/dealers/locator.vm';
import { useSize } from '@/lib/layout';
import { useOnline } from '@/lib/network';
import type { Routes, ScreenProps } from '@/lib/routes';
import { space } from '@/styles';

export default function Dealers({ route: { params = {} }, navigation }: ScreenProps<'Dealers'>): ReactNode {
  const { t } = useTranslation('dealers');
  const online = useOnline();
  const { width, height } = useWindowDimensions();
  const size = useSize();
  const beside = size === 'desktop' || width > height;

  const service = keysOf(DEALER_SERVICES).find((key) => key === params.service);
  const locator = useLocator(params, service);
  const { rows, list, map, chooseRow } = useMapAndList(locator, params.selected, (selected) =>
    navigation.setParams({ selected }),
  );

  function refine(change: Routes['Dealers']): void {
    navigation.setParams({ ...change, selected: undefined });
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  if (!online) {
    return (
      <Page title={t('title')}>
        <OfflineView />
      </Page>
    );
  }

  const page = (
    <Page
      title={t('title')}
      scroll={false}
      actions={<ServiceFilter service={service} onChange={(chosen) => refine({ service: chosen })} />}
      toolbar={
        <>
          <PostcodeSearch locator={locator} onSearch={refine} />
          {!beside && <DealerMap {...map} height={Math.round(height * (size === 'phone' ? 0.29 : 0.38))} />}
        </>
      }
    >
      <PageList
        ref={list}
        data={rows}
        initialNumToRender={ROWS_AT_HAND}
        keyExtractor={({ dealer }) => dealer.id}
        renderItem={({ item }) => (
          <DealerCard
            {...item}
            selected={item.dealer.id === params.selected}
            onPress={() => chooseRow(item.dealer.id)}
          />
        )}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        ListHeaderComponent={
          <Column gap="sm" style={styles.status}>
            <SearchStatus locator={locator} onSearch={refine} />
            {service && (
              <Notice
                icon="tune-variant"
                text={DEALER_SERVICES[service]}
                action={
                  <Button
                    variant="text"
                    label={t('showAll')}
                    onPress={() => refine({ service: undefined })}
                  />
                }
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          service && !locator.awaited ? (
            <EmptyView icon="tune-variant" title={t('noMatchTitle')} />
          ) : (
            <NoDealers locator={locator} onSearch={refine} />
          )
        }
      />
    </Page>
  );
  return (
    <Row fill gap="none" align="stretch">
      <View style={beside ? styles.listBeside : styles.listAlone}>{page}</View>
      {beside && (
        <Column fill style={styles.map}>
          <DealerMap {...map} />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  listAlone: { flex: 1 },
  listBeside: { width: '38%', minWidth: 380, maxWidth: 460 },
  map: { paddingVertical: 24, paddingRight: 24 },
  status: { paddingBottom: space.md },
});
