import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { keysOf } from '@domain/terms';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Bar } from '@/ui-kit/Progress';

const LARGEST = 6;

type Props<Key extends string> = {
  title: string;
  terms: Record<Key, string>;
  counts: Partial<Record<Key, number>>;
};

/** The largest groups of a whole, as bars. */
export function OverviewShares<Key extends string>({ title, terms, counts }: Props<Key>): ReactNode {
  const { t } = useTranslation('admin');
  const groups = keysOf(terms)
    .map((key) => ({ label: terms[key], value: counts[key] ?? 0 }))
    .sort((a, b) => b.value - a.value);
  const total = groups.reduce((sum, { value }) => sum + value, 0);
  return (
    <Card title={title}>
      {groups.slice(0, LARGEST).map(({ label, value }) => (
        <Column key={label} gap="xs">
          <Row>
            <Text quiet fill>
              {label}
            </Text>
            <Text strong>{t('figure', { value })}</Text>
          </Row>
          <Bar label={label} fraction={value / Math.max(1, total)} />
        </Column>
      ))}
    </Card>
  );
}
