import { useMutation } from '@tanstack/react-query';
import { http } from '@/lib/http';
import type { UnpricedProduct } from '@domain/catalogue/product';
import { asIssued, takeSnapshot, type CaseFile } from '@domain/reports/freeze';
import { REPORT_LIMITS } from '@domain/reports/limits';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { ApiError, ReadableError } from '@/lib/api-error';
import { PDF_TYPE, printOnDevice, serverMakesPdfs, shareFile } from '@/lib/documents';
import type { FilePlace } from '@/lib/documents/types';
import { errorText } from '@/lib/error-text';
import { useRecordWriter } from '@/lib/sync';
import type { Report } from './report-list.vm';
import { paperOf, placeOf } from './report-paper';

type Issuing = { draft: Report; file: CaseFile; products: UnpricedProduct[] };

/** The PDF comes first, so a failure leaves the report a draft. A browser that is offline prints and has no file. */
async function issue(
  { draft, file, products }: Issuing,
  writer: ReturnType<typeof useRecordWriter>,
): Promise<FilePlace & { content?: Uint8Array }> {
  const snapshot = takeSnapshot(draft, file, products);
  const cited = file.assessments.filter(({ id }) => draft.assessmentIds.includes(id));
  const citedWrites = Object.fromEntries(cited.map(({ id, writeId }) => [id, writeId]));
  const issued = { ...draft, ...asIssued({ ...draft, citedWrites }, snapshot) };
  if (new TextEncoder().encode(JSON.stringify(issued)).length > REPORT_LIMITS.bytes)
    throw new ReadableError(i18n.t('reports:export.tooLarge'));

  if (serverMakesPdfs() && (await writer.syncNow())) {
    const data = { writeId: draft.writeId, snapshot };
    const content = await http
      .requestBytes({ method: 'POST', url: `/reports/${draft.id}/issue`, data })
      // Even a lost reply can mean that the server has issued it.
      .finally(writer.syncNow);
    return { ...placeOf(issued, snapshot), content };
  }
  const content = await printOnDevice(await paperOf(issued, snapshot));
  return { ...placeOf(await writer.save('reports', draft.id, issued, draft), snapshot), content };
}

type Export = { run: () => Promise<void>; busy: boolean; failure?: string };

export function useExport(gather: () => Promise<Issuing>): Export {
  const writer = useRecordWriter();
  const { mutateAsync, isPending, error } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: async () => issue(await gather(), writer),
  });

  async function run(): Promise<void> {
    // The failure is shown beside the button, from `error`.
    const made = await mutateAsync().catch(() => undefined);
    if (!made) return;
    toast.done(i18n.t(made.content ? 'reports:export.issued' : 'reports:export.printed'));
    if (made.content) await shareFile({ ...made, type: PDF_TYPE, content: made.content });
  }

  const unsent = error instanceof ApiError && error.code === 'not_found';
  const failure = unsent ? i18n.t('reports:export.notSynced') : error && errorText(error);
  return { run, busy: isPending, failure: failure ?? undefined };
}
