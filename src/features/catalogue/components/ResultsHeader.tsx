import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FilterValues } from '@domain/catalogue/criteria';
import { NEEDS_TAGS } from '@domain/terms';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { OptionSheet } from '@/components/OptionSheet';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/styles';
import type { CatalogueModel } from '../catalogue.vm';
import { MatchBanner } from './MatchBanner';

function FilterChips({ model: { filters, filterBy } }: { model: CatalogueModel }): ReactNode {
  const { t } = useTranslation('catalogue');
  const { userKg, seatWidthCm, needsTags } = filters;
  const chip = (name: string, without: Partial<FilterValues>): ReactNode => (
    <Chip
      key={name}
      icon="close"
      label={name}
      name={t('filters.remove', { name })}
      onPress={() => filterBy({ ...filters, ...without })}
    />
  );
  const chips = [
    userKg != null && chip(t('filters.weightChip', { kg: userKg }), { userKg: null }),
    seatWidthCm != null && chip(t('seatWidths', { widths: seatWidthCm }), { seatWidthCm: null }),
    ...needsTags.map((tag) =>
      chip(NEEDS_TAGS[tag], { needsTags: needsTags.filter((other) => other !== tag) }),
    ),
  ].filter(Boolean);
  return (
    chips.length > 0 && (
      <Row wrap gap="sm">
        {chips}
      </Row>
    )
  );
}

/** What narrows the list, how many products are left, and their order. */
export function ResultsHeader({ model }: { model: CatalogueModel }): ReactNode {
  const { t } = useTranslation('catalogue');
  const [sorting, setSorting] = useState(false);
  const { suited, otherNeeds, excluded } = model.matches;
  const leftOut = otherNeeds.length + excluded.length;
  const order = t(`sort.${model.sort}`);
  return (
    <Column gap="sm" style={styles.header}>
      {model.clientIsGone && <Notice tone="caution" text={t('match.gone')} />}
      {model.match ? (
        <MatchBanner match={model.match} onStop={() => model.set({ clientId: undefined, show: undefined })} />
      ) : (
        <FilterChips model={model} />
      )}
      <Row wrap gap="sm" style={styles.tools}>
        <Text variant="caption" quiet role="status" style={styles.count}>
          {t('count', { count: suited.length })}
        </Text>
        {suited.length + leftOut > 0 && (
          <>
            {!model.ticked && (
              <Button
                variant="text"
                icon="compare-horizontal"
                label={t('compare.title')}
                onPress={model.toggleComparing}
              />
            )}
            <Button
              variant="text"
              icon="sort-variant"
              label={order}
              name={t('sort.current', { order })}
              onPress={() => setSorting(true)}
            />
          </>
        )}
      </Row>
      {suited.length === 0 && leftOut > 0 && (
        <Notice tone="caution" title={t('match.noneTitle')} text={t('match.noneBody')} />
      )}
      {sorting && (
        <OptionSheet
          title={t('sort.title')}
          options={model.sorts.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={model.sort}
          onChoose={(sort) => model.set({ sort })}
          onClose={() => setSorting(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  tools: { marginVertical: -space.xs },
  count: { flexGrow: 1 },
});
