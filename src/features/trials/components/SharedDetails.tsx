import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MEASURES } from '@domain/clients/measures';
import { formatDay, parseTypedDay } from '@domain/dates';
import { PROFESSIONS } from '@domain/terms';
import { SHAREABLE_MEASURES } from '@domain/trials/sharing';
import { TRIAL_KINDS } from '@domain/trials/terms';
import type { Trial, TrialRequest } from '@domain/trials/trial';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { i18n } from '@/i18n';
import { colors, radius, space } from '@/styles';

/** Everything that a request tells its dealer. */
export type Shared = Omit<TrialRequest, 'clientId'> & Pick<Trial, 'requester' | 'productName'>;

function preferredDates({ preferredFrom, preferredTo }: Shared): string | null | undefined {
  // The form's preview also meets dates that are half typed.
  const [from, to] = [preferredFrom, preferredTo]
    .map((typed) => parseTypedDay(typed ?? ''))
    .map((day) => day && formatDay(day));
  if (from && to) return from === to ? from : i18n.t('trials:facts.between', { from, to });
  return from ? i18n.t('trials:facts.notBefore', { from }) : to && i18n.t('trials:facts.notAfter', { to });
}

function Detail({ label, value, wide }: { label: string; value?: string | null; wide?: boolean }): ReactNode {
  if (!value?.trim()) return null;
  return (
    <Column gap="none" style={wide ? styles.wide : styles.half}>
      <Text variant="caption" quiet>
        {label}
      </Text>
      <Text strong selectable>
        {value}
      </Text>
    </Column>
  );
}

/** Draws both the preview and the request that the dealer opens, so the two cannot differ. */
export function SharedDetails({ shared }: { shared: Shared }): ReactNode {
  const { t } = useTranslation('trials');
  const { requester, measures, message } = shared;
  return (
    <Column>
      <Column gap="none">
        <Text variant="caption" quiet>
          {t('facts.from', { kind: TRIAL_KINDS[shared.kind] })}
        </Text>
        <Text strong>
          {[requester.name, requester.profession && PROFESSIONS[requester.profession].toLowerCase()]
            .filter(Boolean)
            .join(', ')}
        </Text>
        <Text selectable>{requester.email}</Text>
      </Column>
      {message.trim() !== '' && (
        <Text selectable style={styles.message}>
          {message.trim()}
        </Text>
      )}
      <Row wrap align="flex-start">
        <Detail wide label={t('facts.product')} value={shared.productName} />
        <Detail label={t('facts.size')} value={shared.size} />
        <Detail label={t('facts.clientRef')} value={shared.clientRef} />
        {SHAREABLE_MEASURES.map((measure) => (
          <Detail
            key={measure}
            label={MEASURES[measure].label}
            value={measures[measure] ? `${measures[measure]} ${MEASURES[measure].unit}` : null}
          />
        ))}
        <Detail label={t('facts.phone')} value={shared.callbackPhone} />
        <Detail wide label={t('facts.dates')} value={preferredDates(shared)} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.page },
  wide: { width: '100%' },
  half: { width: '47%' },
});
