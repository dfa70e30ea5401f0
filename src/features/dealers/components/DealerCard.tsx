import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DEALER_SERVICES } from '@domain/dealers/services';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/lib/routes';
import { colors, radius, space } from '@/styles';
import { joinDetails } from '@domain/text';
import type { Entry } from '../locator.vm';
import { ContactButton } from './ContactButton';
import { DealerSummary } from './DealerSummary';

type Props = Entry & { selected: boolean; onPress: () => void };

/** A row of the locator. It opens out to show its actions when it is chosen. */
export function DealerCard({ dealer, heading, selected, onPress }: Props): ReactNode {
  const { t } = useTranslation('dealers');
  const navigation = useAppNavigation();
  const named = dealer.services.map((service) => DEALER_SERVICES[service]);
  const services =
    selected || named.length <= 3
      ? named
      : [...named.slice(0, 2), t('moreServices', { count: named.length - 2 })];
  return (
    <Column gap="sm">
      {heading !== undefined && (
        <Text variant="item" heading={2}>
          {heading}
        </Text>
      )}
      <Card selected={selected} style={styles.card}>
        <Touchable
          aria-expanded={selected}
          onPress={onPress}
          style={styles.summary}
          hoverStyle={!selected && styles.hovered}
        >
          <DealerSummary dealer={dealer} selected={selected} />
          {dealer.services.length > 0 && (
            <Text variant="caption" color={colors.teal}>
              {joinDetails(...services)}
            </Text>
          )}
        </Touchable>
        {selected && (
          <Row wrap gap="sm" style={styles.actions}>
            <Button
              fill
              compact
              variant="outline"
              label={t('view')}
              onPress={() => navigation.navigate('Dealer', { dealerId: dealer.id })}
            />
            <ContactButton fill compact dealer={dealer} />
          </Row>
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: space.sm, padding: 14, borderRadius: radius.card - 1 },
  hovered: { backgroundColor: colors.tealMist },
  actions: { paddingHorizontal: 14, paddingBottom: 14 },
});
