import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ageBar } from '@domain/assessments/evaluate';
import { childCautionAt } from '@domain/assessments/explain';
import { instrumentOf } from '@domain/assessments/instruments';
import { offeredAnswers, offersFor } from '@domain/assessments/offers';
import { ageOn, formatDay } from '@domain/dates';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { SavePill } from '@/components/SavePill';
import { EmptyView } from '@/components/state/EmptyView';
import { useToday } from '@/lib/clock';
import { VersionsNotice } from '../../../sync/components/VersionsNotice';
import { useDraft } from '../../draft.vm';
import type { Opening } from '../../opening.vm';
import { AssessedOn } from './AssessedOn';
import { Offers } from './Offers';
import { WorksheetPage } from './WorksheetPage';

export function DraftForm({ opening }: { opening: Opening }): ReactNode {
  const { t } = useTranslation('assessments');
  const { worksheet, saveState, finish } = useDraft(opening);
  const today = useToday();
  const day = useStore(worksheet, ({ entries }) => entries.assessedOn) ?? today;
  const { subject, client, measurements } = opening;
  const instrument = instrumentOf(subject);
  const subtitle = client && t('form.born', { name: client.displayName, dob: formatDay(client.dob) });

  const barred = ageBar(instrument, client && ageOn(client.dob, today));
  if (barred)
    return (
      <Page back title={instrument.title} subtitle={subtitle}>
        <EmptyView icon="human-child" title={barred} body={t('form.tooYoung')} />
      </Page>
    );

  const caution = childCautionAt(instrument, client && ageOn(client.dob, day));
  const offers = client ? offersFor(subject.type, { client, measurements, day }) : [];
  return (
    <WorksheetPage
      opening={opening}
      worksheet={worksheet}
      subtitle={subtitle}
      actions={<SavePill store={saveState} />}
      onRecord={offeredAnswers(offers)}
      onComplete={() => finish('complete')}
      onSaveDraft={() => finish('draft')}
    >
      {opening.stored && <VersionsNotice collection="assessments" record={opening.stored} />}
      <AssessedOn day={day} today={today} dob={client?.dob} />
      {caution !== undefined && <Notice tone="caution" text={caution} />}
      <Offers offers={offers} />
    </WorksheetPage>
  );
}
