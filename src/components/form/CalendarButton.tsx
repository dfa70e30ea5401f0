import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { dayOf } from '@domain/dates';
import { useToday } from '@/lib/clock';
import { colors } from '@/styles';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import type { CalendarProps } from './calendar-props';

export function CalendarButton({ label, value, min, max, onPick }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  // Android's picker is a dialog of its own; iOS's is a view that needs a sheet.
  const isDialog = Platform.OS === 'android';
  const picker = (
    <DateTimePicker
      value={parseISO(value ?? today)}
      display={isDialog ? 'default' : 'inline'}
      minimumDate={parseISO(min)}
      maximumDate={max ? parseISO(max) : undefined}
      accentColor={colors.teal}
      onDismiss={close}
      onValueChange={(_event, date) => {
        if (isDialog) close();
        onPick(dayOf(date));
      }}
    />
  );
  return (
    <>
      <IconButton
        icon="calendar-blank-outline"
        label={t('form.openCalendar')}
        color={colors.teal}
        onPress={() => setOpen(true)}
      />
      {open && isDialog && picker}
      {open && !isDialog && (
        <Sheet title={label} onClose={close} footer={<Button fill label={t('done')} onPress={close} />}>
          {picker}
        </Sheet>
      )}
    </>
  );
}
