import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type FlatList } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { PageList } from '@/components/PageList';
import { Column, Row } from '@/components/Stack';
import { EmptyView } from '@/components/state/EmptyView';
import { Awaiting } from '@/components/state/Loaded';
import { Touchable } from '@/components/Touchable';
import { useSize } from '@/lib/layout';
import { useAppNavigation } from '@/lib/routes';
import { colors, radius, space } from '@/styles';
import type { CatalogueModel } from '../catalogue.vm';
import { shelvesOf, type Fold, type Shelf } from '../shelves';
import { ProductCard } from './ProductCard';
import { ResultsHeader } from './ResultsHeader';

const FOUR_COLUMNS_FROM = 1360;

function useColumns(withFit: boolean): number {
  const size = useSize();
  const { width } = useWindowDimensions();
  if (size === 'phone') return 1;

  const upright = width < FOUR_COLUMNS_FROM ? 3 : 4;
  // The reasons for a fit need wider cards.
  return withFit ? upright - 1 : upright;
}

function FoldHeading({ fold, onPress }: { fold: Fold; onPress: () => void }): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'match' });
  const { group, count, isOpen } = fold;
  return (
    <Touchable aria-expanded={isOpen} onPress={onPress} style={styles.fold}>
      <Summary
        title={t(group)}
        subtitle={t(`${group}Body`, { count })}
        leading={
          group === 'excluded' ? (
            <IconTile icon="close-circle-outline" tone="severe" />
          ) : (
            <IconTile icon="shape-outline" tone="brand" />
          )
        }
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
      />
    </Touchable>
  );
}

function NothingToShow({ model }: { model: CatalogueModel }): ReactNode {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  if (!model.isReady) return <Awaiting query={model.products} />;
  return model.products.data?.length === 0 ? (
    <EmptyView
      icon="wheelchair-accessibility"
      title={t('emptyTitle')}
      body={t('emptyBody')}
      action={{ label: t('findDealer'), onPress: () => navigation.navigate('Dealers') }}
    />
  ) : (
    <EmptyView
      icon="magnify"
      title={t('noMatchTitle')}
      body={t('noMatchBody')}
      action={{ label: t('clearAll'), onPress: model.clear }}
    />
  );
}

export function ProductGrid({ model }: { model: CatalogueModel }): ReactNode {
  const { matches, match, opened, ticked, isReady } = model;
  const columns = useColumns(match !== undefined);
  const list = useRef<FlatList<Shelf>>(null);

  // New results start from the top. On the first draw the list is returning to its remembered place instead.
  const asked = JSON.stringify([model.query, model.category, model.filters, model.sort]);
  const answered = useRef(asked);
  useEffect(() => {
    if (answered.current !== asked) list.current?.scrollToOffset({ offset: 0, animated: false });
    answered.current = asked;
  }, [asked]);

  return (
    <PageList
      ref={list}
      data={isReady ? shelvesOf(matches, opened, columns) : []}
      initialNumToRender={columns === 1 ? 6 : 3}
      maxToRenderPerBatch={4}
      windowSize={3}
      ListHeaderComponent={isReady && model.products.data?.length ? <ResultsHeader model={model} /> : null}
      ListEmptyComponent={<NothingToShow model={model} />}
      renderItem={({ item }) =>
        'group' in item ? (
          <FoldHeading fold={item} onPress={() => model.toggleGroup(item.group)} />
        ) : (
          <Row align="stretch">
            {Array.from({ length: columns }, (_, place) => item.listings[place]).map((listing, place) => (
              <Column key={place} fill>
                {listing && (
                  <ProductCard
                    {...listing}
                    upright={columns > 1 && !match}
                    ticked={ticked?.includes(listing.product)}
                    onPress={() => model.press(listing.product)}
                  />
                )}
              </Column>
            ))}
          </Row>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  fold: { padding: space.md, borderRadius: radius.card, borderWidth: 1, borderColor: colors.edge },
});
