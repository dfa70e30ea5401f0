import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dateProblem } from '@domain/assessments/settle';
import { formatDay, type Day } from '@domain/dates';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/styles';
import { useWorksheet } from '../../worksheet.store';
import { DaySheet } from '../DaySheet';

export function AssessedOn({ day, today, dob }: { day: Day; today: Day; dob?: Day }): ReactNode {
  const { t } = useTranslation('assessments');
  const { enter } = useWorksheet();
  const [open, setOpen] = useState(false);
  return (
    <Row gap="sm" style={styles.row}>
      <Icon name="calendar-blank-outline" size={20} />
      <Text quiet fill>
        {day === today ? t('form.assessedToday') : t('form.assessedOn', { day: formatDay(day) })}
      </Text>
      <Button variant="text" label={t('form.changeDate')} onPress={() => setOpen(true)} />
      {open && (
        <DaySheet
          title={t('form.date')}
          value={day}
          min={dob}
          max={today}
          problem={(typed) => dateProblem(typed, today, dob)}
          onSave={(assessedOn) => {
            enter({ assessedOn });
            setOpen(false);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: -space.xs, marginBottom: -space.sm } });
