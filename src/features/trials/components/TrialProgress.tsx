import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatShortDay, formatWeekday } from '@domain/dates';
import { keysOf } from '@domain/terms';
import { TRIAL_STATUSES, trialStanding } from '@domain/trials/terms';
import type { Trial } from '@domain/trials/trial';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Pill } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useToday } from '@/lib/clock';
import { colors, radius, space } from '@/styles';

const STEPS = keysOf(TRIAL_STATUSES);

function Steps({ trial }: { trial: Trial }): ReactNode {
  const { t } = useTranslation('trials');
  const today = useToday();
  const reached = STEPS.indexOf(trial.status);
  const times = { sent: trial.createdAt, acknowledged: trial.acknowledgedAt, closed: trial.closedAt };
  const trackTo = (step: number): ReactNode => (
    <View
      style={[
        styles.track,
        step <= reached && styles.done,
        (step === 0 || step === STEPS.length) && styles.unseen,
      ]}
    />
  );
  return (
    <Row role="list" gap="none" align="flex-start">
      {STEPS.map((status, step) => (
        <Column key={status} role="listitem" gap="none" style={styles.step}>
          <Row gap="none" style={styles.rail}>
            {trackTo(step)}
            <View style={[styles.stop, times[status] !== null && styles.done]}>
              {times[status] !== null && <Icon name="check" size={16} color={colors.white} />}
            </View>
            {trackTo(step + 1)}
          </Row>
          <Text variant="caption" strong center>
            {TRIAL_STATUSES[status]}
          </Text>
          <Text variant="caption" quiet center>
            {times[status]
              ? formatShortDay(times[status], today)
              : t(step < reached ? 'detail.skipped' : 'detail.notYet')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** How far a request has come, and what the dealer has said. */
export function TrialProgress({ trial, answers }: { trial: Trial; answers: boolean }): ReactNode {
  const { t } = useTranslation('trials');
  const { trialDate, reply, status, outcome } = trial;
  return (
    <Card title={t('detail.progress')} action={outcome && <Pill large {...trialStanding(trial)} />}>
      <Steps trial={trial} />
      {status === 'sent' && !answers && (
        <Text quiet center>
          {t('detail.waiting')}
        </Text>
      )}
      {(trialDate !== null || reply !== '') && (
        <Column style={styles.reply}>
          {trialDate !== null && (
            <Row>
              <IconTile icon="calendar-check-outline" />
              <Text variant="item" fill>
                {t(`${trial.kind}On`, { day: formatWeekday(trialDate) })}
              </Text>
            </Row>
          )}
          {reply !== '' && (
            <Column gap="none">
              <Text variant="caption" strong color={colors.teal}>
                {t('detail.replyFrom', { name: trial.dealerName })}
              </Text>
              <Text selectable>{reply}</Text>
            </Column>
          )}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, flexShrink: 1 },
  rail: { marginBottom: 6 },
  track: { flex: 1, height: 3, backgroundColor: colors.hairline },
  stop: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.hairline,
  },
  done: { backgroundColor: colors.teal },
  unseen: { opacity: 0 },
  reply: { padding: space.lg, borderRadius: radius.button, backgroundColor: colors.tealMist },
});
