import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { isAnswered } from '@domain/assessments/answers';
import { colors, radius } from '@/styles';
import { useWorksheetState } from '../../worksheet.store';

const Step = memo(function Step({ done }: { done: boolean }): ReactNode {
  return <View style={done ? styles.done : styles.open} />;
});

/** A dash for each item, filled once it is answered, so that a skipped one shows as a gap. */
export function Steps(): ReactNode {
  const { t } = useTranslation('assessments');
  const latestSteps = useWorksheetState(
    useShallow(({ evaluation, entries }) =>
      evaluation.items.filter(({ kind }) => kind !== 'text').map((item) => isAnswered(item, entries.answers)),
    ),
  );
  // Deferred, so that the tick and the total are painted first.
  const steps = useDeferredValue(latestSteps);
  const answered = steps.filter(Boolean).length;
  return (
    <View
      role="progressbar"
      aria-label={t('running.answered', { answered, of: steps.length })}
      aria-valuemax={steps.length}
      aria-valuenow={answered}
      style={styles.steps}
    >
      {steps.map((done, index) => (
        <Step key={index} done={done} />
      ))}
    </View>
  );
}

const step = { flex: 1, height: 6, borderRadius: radius.round };

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 3 },
  open: { ...step, backgroundColor: colors.edge },
  done: { ...step, backgroundColor: colors.tealBright },
});
