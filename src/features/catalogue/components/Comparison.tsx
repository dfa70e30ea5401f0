import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { fitOf } from '@domain/catalogue/fit';
import type { Product } from '@domain/catalogue/product';
import { compareSpecifications } from '@domain/catalogue/specifications';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useSize } from '@/lib/layout';
import { colors, space } from '@/styles';
import type { Match } from '../match.vm';
import { ComparisonHeads, LABEL_WIDTH } from './ComparisonHeads';
import { Findings, VerdictPill } from './Findings';
import { isWithheld, Price } from './Price';

/** On a phone the label takes a line of its own, which leaves the width to the products. */
function Line({ label, cells }: { label: string; cells: ReactNode[] }): ReactNode {
  const isPhone = useSize() === 'phone';
  return (
    <Row role="row" wrap={isPhone} align="flex-start" style={styles.line}>
      <View role="rowheader" style={isPhone ? styles.labelAbove : styles.labelBeside}>
        <Text variant={isPhone ? 'caption' : 'body'} quiet>
          {label}
        </Text>
      </View>
      {cells.map((cell, index) => (
        <Column key={index} role="cell" fill gap="sm">
          {cell}
        </Column>
      ))}
    </Row>
  );
}

function FitCell({ product, match }: { product: Product; match: Match }): ReactNode {
  const fit = fitOf(product, match.criteria);
  const decisive = fit.findings.filter(({ verdict }) => verdict === fit.verdict && verdict !== 'fits');
  return (
    <>
      <VerdictPill verdict={fit.verdict} />
      {useSize() === 'phone' ? (
        decisive.map(({ text }) => (
          <Text key={text} variant="caption">
            {text}
          </Text>
        ))
      ) : (
        <Findings fit={fit} />
      )}
    </>
  );
}

type Props = {
  products: Product[];
  match?: Match;
  onOpen: (id: string) => void;
  onRemove: (id: string) => void;
};

export function Comparison({ products, match, ...actions }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const isPhone = useSize() === 'phone';
  const [onlyDifferences, setOnlyDifferences] = useState(false);
  const several = products.length > 1;
  const rows = compareSpecifications(products).filter(
    ({ differs }) => differs || !onlyDifferences || !several,
  );
  const variant = isPhone ? 'caption' : 'body';
  const priced = products.every(isWithheld) ? products.slice(0, 1) : products;
  return (
    <Card gap="xs" style={[styles.shrink, styles.card]}>
      <View role="table" aria-label={t('compare.title')} style={styles.shrink}>
        <ComparisonHeads products={products} {...actions} />
        <ScrollView role="rowgroup" tabIndex={0}>
          <Line
            label={t('compare.price')}
            cells={priced.map((product) => (
              <Price key={product.id} product={product} />
            ))}
          />
          {match && (
            <Line
              label={t('fit.titleFor', { name: match.name })}
              cells={products.map((product) => (
                <FitCell key={product.id} product={product} match={match} />
              ))}
            />
          )}
          {rows.map(({ label, values, differs }) => (
            <Line
              key={label}
              label={label}
              cells={values.map((value, index) => (
                <Text key={index} variant={variant} strong={differs && value !== undefined} quiet={!value}>
                  {value ?? t('compare.notListed')}
                </Text>
              ))}
            />
          ))}
        </ScrollView>
      </View>
      {several && (
        <View style={styles.foot}>
          <SwitchRow
            label={t('compare.onlyDifferences')}
            value={onlyDifferences}
            onChange={setOnlyDifferences}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  // Only the rows scroll, so every figure stays under its product's name.
  shrink: { flexShrink: 1 },
  line: { paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
  labelAbove: { width: '100%', marginBottom: -space.sm },
  labelBeside: { width: LABEL_WIDTH },
  foot: { borderTopWidth: 1, borderTopColor: colors.edge },
});
