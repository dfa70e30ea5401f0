import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/styles';
import { IconButton } from '../IconButton';
import type { CalendarProps } from './calendar-props';

/** Opens the browser's calendar from an unseen date input, whose own text could be month first. */
export function CalendarButton({ value, min, max, onPick }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <input
        ref={input}
        type="date"
        value={value ?? ''}
        min={min}
        max={max}
        onChange={({ target }) => target.value && onPick(target.value)}
        style={{ position: 'absolute', left: 0, bottom: 0, width: 1, visibility: 'hidden' }}
      />
      <IconButton
        icon="calendar-blank-outline"
        label={t('form.openCalendar')}
        color={colors.teal}
        onPress={() => input.current?.showPicker()}
      />
    </>
  );
}
