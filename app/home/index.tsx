import type { ReactNode } from 'react';
import { formatWeekday } from '@domain/dates';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { useNow } from '@/lib/clock';
import { useMe } from '@/lib/me';
import { colors } from '@/styles';
import { Hero } from '@/ui-kit/Hero';

export default function Home(): ReactNode {
  return (
    <Page>
      <Hero>
        <Text color={colors.white}>{formatWeekday(useNow())}</Text>
        <Text variant="page" heading={1} color={colors.white}>
          {useMe().name}
        </Text>
      </Hero>
    </Page>
  );
}
