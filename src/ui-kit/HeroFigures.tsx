import type { ReactNode } from 'react';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors } from '@/styles';

type Props = { figures: { label: string; value: number }[] };

/** A row of labelled counts, for use inside a `Hero`. */
export function HeroFigures({ figures }: Props): ReactNode {
  return (
    <Row align="flex-start">
      {figures.map(({ label, value }) => (
        <Column key={label} fill gap="none">
          <Text variant="page" color={colors.white}>
            {value}
          </Text>
          <Text variant="caption" strong color={colors.white}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
