import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { lastComparable, openDraft } from '@domain/assessments/history';
import { TOOLS, type Answers } from '@domain/assessments/instrument';
import type { AssessmentFields } from '@domain/assessments/record';
import { STARTER_TEMPLATES } from '@domain/assessments/starters';
import { seriesOf } from '@domain/assessments/summary';
import { keysOf } from '@domain/terms';
import { useRecord, useRecords, type Local } from '@/lib/sync';
import type { Routes } from '@/lib/routes';

/** What a form is opened on. */
export type Opening = {
  subject: Pick<AssessmentFields, 'type' | 'clientId' | 'templateId' | 'template'>;
  client?: Local<'clients'>;
  stored?: Local<'assessments'>;
  lastTime?: Answers;
  measurements: Local<'measurements'>[];
};

/** Read once: from then on the form holds the answers, and its own saves must not reopen it. */
export function useOpening({ tool, clientId, templateId, assessmentId }: Routes['Assess']): {
  opening?: Opening;
  waitingFor?: UseQueryResult;
} {
  const ofClient = { clientId, enabled: Boolean(clientId) };
  const client = useRecord('clients', clientId);
  const assessments = useRecords('assessments', ofClient);
  const measurements = useRecords('measurements', ofClient);
  const named = useRecord('assessments', assessmentId);
  const own = useRecord('templates', templateId);
  const [opening, setOpening] = useState<Opening>();
  if (opening) return { opening };

  const needed = [named, own, ...(clientId ? [client, assessments, measurements] : [])];
  const waitingFor = needed.find((query) => query.data === undefined || query.isFetching);
  if (waitingFor) return { waitingFor };

  const type = keysOf(TOOLS).find((known) => known === tool);
  const all = (clientId && assessments.data) || [];
  if (!type || (clientId && !client.data)) return {};
  const stored = assessmentId ? (named.data ?? undefined) : openDraft(all, seriesOf({ type, templateId }));
  if (assessmentId && (stored?.type !== type || (stored.clientId ?? undefined) !== clientId)) return {};
  const template = stored?.template ?? STARTER_TEMPLATES.get(templateId ?? '') ?? own.data;
  if (type === 'custom' && !template) return {};

  const subject = { type, clientId, templateId: stored?.templateId ?? templateId, template };
  setOpening({
    subject,
    client: client.data ?? undefined,
    stored,
    lastTime: lastComparable(subject, all)?.answers,
    measurements: measurements.data ?? [],
  });
  return {};
}
