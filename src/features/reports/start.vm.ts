import { latestOfEach } from '@domain/assessments/history';
import { reportSchema, type ReportBody } from '@domain/records/report';
import { REPORT_LIMITS } from '@domain/reports/limits';
import { i18n } from '@/i18n';
import { ReadableError } from '@/lib/api-error';
import { newId } from '@/lib/ids';
import { useRecordWriter } from '@/lib/sync';
import { useEngine } from '@/lib/sync/hooks';
import type { Report } from './report-list.vm';

export type Contents = Partial<Pick<ReportBody, 'assessmentIds' | 'productIds'>>;
type Beginning = Contents & Partial<Pick<ReportBody, 'title' | 'outline' | 'justification'>>;

/** Each gives the id of the draft to open. */
type Drafts = {
  /** Unless assessments are named, it cites the client's latest result of each tool. */
  start(clientId: string, beginning?: Beginning): Promise<string>;
  join(draft: Report, contents: Contents): Promise<string>;
};

export function useDrafts(): Drafts {
  const engine = useEngine();
  const { save } = useRecordWriter();
  return {
    async start(clientId, beginning = {}) {
      const assessmentIds =
        beginning.assessmentIds ??
        latestOfEach(await engine.read('assessments', { clientId }))
          .slice(0, REPORT_LIMITS.assessments)
          .map(({ id }) => id);
      return (await save('reports', newId(), reportSchema.parse({ ...beginning, clientId, assessmentIds })))
        .id;
    },
    async join(draft, { assessmentIds = [], productIds = [] }) {
      if (assessmentIds.length + productIds.length === 0) return draft.id;
      const { data: joined } = reportSchema.safeParse({
        ...draft,
        assessmentIds: [...draft.assessmentIds, ...assessmentIds],
        productIds: [...draft.productIds, ...productIds],
      });
      if (!joined) throw new ReadableError(i18n.t('reports:start.full'));
      return (await save('reports', draft.id, joined, draft)).id;
    },
  };
}
