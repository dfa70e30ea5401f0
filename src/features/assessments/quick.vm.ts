import { CommonActions, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { malformed } from '@domain/assessments/evaluate';
import { instrumentOf } from '@domain/assessments/instruments';
import { offersFor } from '@domain/assessments/offers';
import type { Assessment } from '@domain/assessments/record';
import { assessmentDay, seriesOf } from '@domain/assessments/summary';
import { dayOf } from '@domain/dates';
import { confirm } from '@/components/confirm';
import { newId } from '@/lib/ids';
import { useAppNavigation } from '@/lib/routes';
import type { Local } from '@/lib/sync';
import { scored, useSaveAssessment } from './assessments.api';
import type { Opening } from './opening.vm';
import { quickAssessments } from './quick.store';
import { createWorksheet, type Entries, type Worksheet } from './worksheet.store';

const BLANK: Entries = { answers: {}, notes: '' };

/** Unfinished answers come back. Finished ones do only on Back from their result, so the next person starts clean. */
function entriesLeft(subject: Opening['subject'], visit: string): { entries: Entries; unexpected?: boolean } {
  const left = quickAssessments.get(seriesOf(subject));
  // A template may have been edited since.
  if (!left || Object.keys(malformed(instrumentOf(subject), left.entries.answers)).length > 0)
    return { entries: BLANK };
  if (left.finished) return { entries: left.finished.visit === visit ? left.entries : BLANK };
  return { entries: left.entries, unexpected: Object.keys(left.entries.answers).length > 0 };
}

type QuickForm = { worksheet: Worksheet; complete: () => void; startAgain?: () => void };

export function useQuickForm({ subject }: Opening): QuickForm {
  const navigation = useAppNavigation();
  const { key: visit } = useRoute();
  const series = seriesOf(subject);
  const [left, setLeft] = useState(() => entriesLeft(subject, visit));
  const [worksheet] = useState(() => createWorksheet(instrumentOf(subject), left.entries));
  useEffect(
    () =>
      worksheet.subscribe(
        ({ entries }, before) => entries !== before.entries && quickAssessments.set(series, { entries }),
      ),
    [series, worksheet],
  );

  function complete(): void {
    const { entries } = worksheet.getState();
    const now = new Date();
    const body = scored({ ...subject, ...entries, status: 'complete', assessedOn: dayOf(now) });
    quickAssessments.set(series, {
      entries,
      finished: { visit, result: { ...body, id: newId(), updatedAt: now.toISOString() } },
    });
    navigation.navigate('QuickResult', { series });
  }

  function startAgain(): void {
    setLeft({ entries: BLANK });
    worksheet.enter(BLANK);
    worksheet.moveOn(null);
  }

  return { worksheet, complete, startAgain: left.unexpected ? startAgain : undefined };
}

/** Saves a quick result to a client, scored again for their age. */
export function useAttach(result: Assessment): (client: Local<'clients'>) => Promise<void> {
  const { t } = useTranslation('assessments');
  const navigation = useAppNavigation();
  const save = useSaveAssessment();
  const { id, updatedAt: _updatedAt, ...fields } = result;

  return async (client) => {
    const body = scored({ ...fields, clientId: client.id }, client);
    const facts = offersFor(body.type, { client, measurements: [], day: assessmentDay(result) })
      .filter(({ key, answer }) => body.answers[key] !== answer)
      .map(({ basis }) => basis)
      .join('; ');
    const question = {
      title: t('result.mismatchTitle'),
      body: t('result.mismatchBody', { name: client.displayName, facts }),
      action: t('result.mismatchAction'),
    };
    if (facts && !(await confirm(question))) return;
    await save(id, body);
    quickAssessments.forget(seriesOf(body));
    // The stored result takes the place of both the quick form and the quick result.
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.slice(0, -2),
        { name: 'Result', key: id, params: { assessmentId: id } },
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };
}
