import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportReport, SheetSubject } from '@domain/admin/imports';
import { ApiError } from '@/lib/api-error';
import { errorText } from '@/lib/error-text';
import { http } from '@/lib/http';
import { newId } from '@/lib/ids';
import { useEditorExit } from './editor.vm';
import { useFileSender, type Sending } from './upload.vm';

const PROGRESS_EVERY_MS = 250;

type Preview = { id: string; file: File; report: ImportReport };

export type ImportJob = {
  preview?: Preview;
  sending?: Sending;
  /** How many rows the server has written, while an import runs. */
  saved?: number;
  failure?: string;
  open: (files: File[]) => Promise<void>;
  confirm: () => Promise<unknown>;
  startAgain: () => void;
  leave: () => void;
};

export function useImport(subject: SheetSubject): ImportJob {
  const { t } = useTranslation('admin');
  const { leave, finish } = useEditorExit(subject === 'products' ? 'AdminProducts' : 'AdminDealers');
  const { sending, send } = useFileSender();
  const [preview, setPreview] = useState<Preview>();
  const url = `/admin/${subject}/import`;

  async function check(file: File): Promise<void> {
    setPreview({ id: newId(), file, report: await send(`${url}/preview`, {}, file) });
  }

  const importing = useMutation({
    mutationFn: ({ file, report: { fingerprint } }: Preview) =>
      send<ImportReport>(url, { fingerprint }, file),
    onSuccess: ({ added, changed }) => finish(t('imports.done', { added, changed })),
    onError: (error, { file }) =>
      error instanceof ApiError && ['preview_outdated', 'rows_refused'].includes(error.code) && check(file),
  });

  const progressUrl = `/admin/imports/${preview?.report.fingerprint}`;
  const progress = useQuery({
    queryKey: ['admin', progressUrl],
    queryFn: () => http.get<{ saved: number }>(progressUrl),
    enabled: importing.isPending,
    refetchInterval: PROGRESS_EVERY_MS,
  });

  return {
    preview,
    sending,
    saved: importing.isPending ? (progress.data?.saved ?? 0) : undefined,
    failure: importing.error ? errorText(importing.error) : undefined,
    async open([file]) {
      if (!file) return;
      importing.reset();
      // A copy, so that what is imported is what was previewed even if the file is saved again in between.
      await check(new File([await file.arrayBuffer()], file.name));
    },
    // The failure is shown beside the button, through `failure`.
    confirm: async () => preview && importing.mutateAsync(preview).catch(() => undefined),
    startAgain: () => setPreview(undefined),
    leave,
  };
}
