import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Answers } from '@domain/assessments/instrument';
import { siteFields, SITES, SKIN_STATES, skinAt, skinKey } from '@domain/assessments/instruments/skin-sites';
import { keysOf } from '@domain/terms';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { useWorksheet, useWorksheetState } from '../../worksheet.store';
import { Detail } from '../form/Detail';

type Props = { site: keyof typeof SITES; lastTime?: Answers; onClose: () => void };

export function SiteSheet({ site, lastTime = {}, onClose }: Props): ReactNode {
  const { t } = useTranslation(['assessments', 'common']);
  const { answer } = useWorksheet();
  const found = useWorksheetState(({ entries }) => skinAt(site, entries.answers));
  const key = skinKey(site);
  const states = (
    <Column key={key} gap="sm" role="radiogroup" aria-label={SITES[site]}>
      {keysOf(SKIN_STATES).map((state) => (
        <ChoiceRow
          key={state}
          label={SKIN_STATES[state]}
          checked={state === found}
          trailing={state === skinAt(site, lastTime) && <Pill label={t('form.lastTime')} />}
          onPress={() => answer({ [key]: state })}
        />
      ))}
    </Column>
  );
  return (
    <Sheet
      title={SITES[site]}
      onClose={onClose}
      footer={<Button fill label={t('common:done')} onPress={onClose} />}
    >
      {siteFields(site).map((field) =>
        field.key === key ? states : <Detail key={field.key} field={field} />,
      )}
    </Sheet>
  );
}
