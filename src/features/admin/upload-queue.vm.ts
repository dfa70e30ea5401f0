import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { UploadKind } from '@domain/admin/uploads';
import { errorText } from '@/lib/error-text';
import { useFileSender } from './upload.vm';

type UploadQueue = {
  pendingFiles: File[];
  /** Progress of the first pending file, from 0 to 1. */
  progress: number;
  errors: string[];
  uploadFiles: (files: File[]) => Promise<void>;
};

/** Uploads files one at a time, in order. A failed file adds an error and does not stop the rest. */
export function useUploadQueue(kind: UploadKind, onUploaded: (url: string) => void): UploadQueue {
  const { t } = useTranslation('admin');
  const { sending, send } = useFileSender();
  const [pendingFiles, setPendingFiles] = useState<File[]>([]);
  const [errors, setErrors] = useState<string[]>([]);

  async function uploadFiles(files: File[]): Promise<void> {
    setErrors([]);
    setPendingFiles(files);
    for (const file of files) {
      try {
        const { url } = await send<{ url: string }>('/admin/files', { kind }, file);
        onUploaded(url);
      } catch (error) {
        const message = t('upload.failed', { name: file.name, reason: errorText(error) });
        setErrors((previous) => [...previous, message]);
      }
      setPendingFiles((previous) => previous.slice(1));
    }
  }
  return { pendingFiles, progress: sending?.fraction ?? 0, errors, uploadFiles };
}
