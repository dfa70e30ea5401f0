import { useDeferredValue, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { Answers, Instrument } from '@domain/assessments/instrument';
import { useWorksheetState } from '../../worksheet.store';
import { Anchor } from './Anchor';
import { ItemSection } from './ItemSection';

/** Enough to fill the screen. The rest are drawn straight after, so that a long form opens at once. */
const FIRST_DRAWN = 3;

type Props = {
  instrument: Instrument;
  lastTime?: Answers;
  onRecord?: Answers;
  /** Shows the number key beside each option. */
  keyed?: boolean;
  anchor?: (key: string) => Ref<View>;
};

/** The one renderer: a section for each item that the instrument asks. */
export function Sections({ instrument, onRecord, anchor, ...shared }: Props): ReactNode {
  const { t } = useTranslation('assessments');
  const asked = useWorksheetState(useShallow(({ evaluation }) => evaluation.items.map(({ key }) => key)));
  const drawn = useDeferredValue(Infinity, FIRST_DRAWN);
  const items = instrument.items.filter(({ key }) => asked.includes(key));
  const counted = items.filter(({ kind }) => kind !== 'text');
  return items.slice(0, drawn).map((item) => (
    <Anchor key={item.key} ref={anchor?.(item.key)} label={t('form.section', { name: item.label })}>
      <ItemSection
        {...shared}
        item={item}
        onRecord={onRecord?.[item.key]}
        position={
          item.kind === 'text'
            ? t('form.optional')
            : t('form.position', { place: counted.indexOf(item) + 1, of: counted.length })
        }
      />
    </Anchor>
  ));
}
