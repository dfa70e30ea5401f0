import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useToday } from '@/lib/clock';
import { useSize } from '@/lib/layout';
import { colors } from '@/styles';
import { Hero, HeroChips } from '@/ui-kit/Hero';
import type { Client } from '../client-list.vm';
import { identityLine } from '../client-text';

const CONDITIONS_SHOWN = 4;

export function ClientHero({ client, actions }: { client: Client; actions?: ReactNode }): ReactNode {
  const { t } = useTranslation('clients');
  const today = useToday();
  const size = useSize();
  const { conditions, displayName } = client;
  const more =
    conditions.length > CONDITIONS_SHOWN
      ? [t('moreConditions', { count: conditions.length - CONDITIONS_SHOWN })]
      : [];
  return (
    <Hero>
      <Row wrap>
        <Row style={styles.identity}>
          <Avatar name={displayName} size={56} />
          <Column fill gap="none">
            <Text
              variant={size === 'phone' ? 'section' : 'page'}
              heading={size === 'desktop' ? 1 : 2}
              color={colors.white}
            >
              {displayName}
            </Text>
            <Text variant={size === 'phone' ? 'caption' : 'body'} color={colors.white}>
              {identityLine(client, today)}
            </Text>
          </Column>
        </Row>
        {actions}
      </Row>
      <HeroChips labels={[...conditions.slice(0, CONDITIONS_SHOWN), ...more, t('consentRecorded')]} />
    </Hero>
  );
}

const styles = StyleSheet.create({ identity: { flexGrow: 1, flexShrink: 1, flexBasis: 320 } });
