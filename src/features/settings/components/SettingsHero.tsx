import type { ReactNode } from 'react';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors } from '@/styles';
import { Hero } from '@/ui-kit/Hero';

type Props = { icon: IconName; title: string; body: string; children?: ReactNode };

export function SettingsHero({ icon, title, body, children }: Props): ReactNode {
  return (
    <Hero>
      <Row gap="lg">
        <IconTile icon={icon} tone="brand" size={52} />
        <Column fill gap="none">
          <Text variant="section" heading={2} color={colors.white}>
            {title}
          </Text>
          <Text color={colors.white}>{body}</Text>
        </Column>
      </Row>
      {children}
    </Hero>
  );
}
