import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CATEGORIES } from '@domain/catalogue/categories';
import { Button } from '@/components/Button';
import { optionsOf } from '@/components/options';
import { SearchField } from '@/components/SearchField';
import { Column, Row } from '@/components/Stack';
import { Tabs } from '@/components/Tabs';
import { useSize } from '@/lib/layout';
import { space } from '@/styles';
import { joinDetails } from '@domain/text';
import type { CatalogueModel } from '../catalogue.vm';
import { FIT_MEASURES } from '../match.vm';
import { CriteriaSheet } from './CriteriaSheet';
import { FilterSheet } from './FilterSheet';

const ONE_ROW_FROM = 1280;

function filtersInUse({ match, filters }: CatalogueModel): number {
  const figures = match
    ? FIT_MEASURES.map((measure) => match.criteria[measure])
    : [filters.userKg, filters.seatWidthCm];
  return figures.filter((figure) => figure != null).length + (match?.criteria ?? filters).needsTags.length;
}

export function CatalogueToolbar({ model }: { model: CatalogueModel }): ReactNode {
  const { t } = useTranslation(['catalogue', 'common']);
  const isPhone = useSize() === 'phone';
  const isRoomy = useWindowDimensions().width >= ONE_ROW_FROM;
  const [filtering, setFiltering] = useState(false);
  const count = filtersInUse(model);
  const close = (): void => setFiltering(false);
  const tabs = (
    <Tabs
      label={t('categories')}
      options={[{ value: '', label: t('all') }, ...optionsOf(CATEGORIES)]}
      value={model.category ?? ''}
      onChange={(category) => model.set({ category: category || undefined })}
    />
  );
  return (
    <>
      <Row gap="sm" align="stretch">
        {isRoomy && (
          <Column justify="center" style={styles.tabs}>
            {tabs}
          </Column>
        )}
        <Column fill>
          <SearchField
            label={t('search')}
            placeholder={isPhone ? t('common:search') : t('searchHint')}
            value={model.query}
            onChange={model.search}
          />
        </Column>
        <Button
          compact
          variant="outline"
          icon="tune-variant"
          label={joinDetails((!isPhone || count === 0) && t('filters.title'), count)}
          name={count > 0 ? t('filters.inUse', { count }) : undefined}
          onPress={() => setFiltering(true)}
        />
      </Row>
      {!isRoomy && tabs}
      {filtering &&
        (model.match ? (
          <CriteriaSheet match={model.match} onClose={close} />
        ) : (
          <FilterSheet model={model} onClose={close} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({ tabs: { marginRight: space.xl } });
