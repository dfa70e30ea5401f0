import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import type { StoreApi } from 'zustand';
import { bodyOf } from '@domain/records/collections';
import { reportSchema, type ReportBody } from '@domain/records/report';
import { toast } from '@/components/toast';
import { ReadableError } from '@/lib/api-error';
import { createAutosave, type SaveState } from '@/lib/autosave';
import { useRecordWriter } from '@/lib/sync';
import type { Report } from './report-list.vm';

const PAUSE_MS = 500;

export type DraftForm = UseFormReturn<ReportBody>;

export type Draft = {
  form: DraftForm;
  saveState: StoreApi<SaveState>;
  /** Saves at once and gives the stored version. */
  save(): Promise<Report>;
  /** Stops saving, once the report has been deleted. */
  abandon(): void;
};

type Keeper = Omit<Draft, 'form'> & { watch(): () => void; follow(report: Report): void };

function keepDraft(opened: Report, form: DraftForm, writer: ReturnType<typeof useRecordWriter>): Keeper {
  let version = opened;
  let abandoned = false;

  async function write(values: ReportBody): Promise<void> {
    if (abandoned) return;
    const { data, error } = reportSchema.safeParse(values);
    if (error) throw new ReadableError(error.issues[0]?.message);
    version = await writer.save('reports', version.id, data, version);
  }
  const autosave = createAutosave(write, 'saved', toast.failed);

  return {
    saveState: autosave.state,
    save: () => autosave.now(form.getValues()).then(() => version),
    abandon: () => void (abandoned = true),
    watch() {
      const stops = [
        form.subscribe({
          formState: { values: true },
          callback: ({ name, values }) => name && autosave.after(PAUSE_MS, values),
        }),
        autosave.watch(),
      ];
      return () => stops.forEach((stop) => stop());
    },
    // A change made elsewhere is taken in only while nothing here is waiting to be saved.
    follow(report) {
      const isNewer = report.writeId !== version.writeId && report.updatedAt > version.updatedAt;
      if (!isNewer || autosave.state.getState() !== 'saved') return;
      version = report;
      form.reset(bodyOf<'reports'>(report));
    },
  };
}

/** A report draft that is saved as it is typed. */
export function useReportDraft(report: Report): Draft {
  const writer = useRecordWriter();
  const form = useForm<ReportBody>({
    mode: 'onChange',
    resolver: zodResolver(reportSchema) as Resolver<ReportBody>,
    defaultValues: bodyOf<'reports'>(report),
  });
  const [keeper] = useState(() => keepDraft(report, form, writer));
  useEffect(() => keeper.watch(), [keeper]);
  useEffect(() => keeper.follow(report), [keeper, report]);
  return { ...keeper, form };
}
