import { useEffect, useRef, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { UPLOADS, type UploadKind } from '@domain/admin/uploads';
import { fileNameOf } from '@domain/file-names';
import { Field, FieldError } from '@/components/form/Field';
import type { FieldProps } from '@/components/form/use-zod-form';
import { OrderButtons } from '@/components/OrderButtons';
import { Ring } from '@/ui-kit/Progress';
import { useUploadQueue } from '../upload-queue.vm';
import { FileButton } from './FileButton';
import { FileRow } from './FileRow';

type Props<V extends FieldValues> = FieldProps<V> & {
  kind: UploadKind;
  /** Makes the value a list of up to this many addresses. Without it the value is one address, or null. */
  most?: number;
  /** Rendered while the field has no pending or uploaded file. */
  emptyFooter?: ReactNode;
};

export function UploadField<V extends FieldValues>({
  control,
  name,
  kind,
  most,
  emptyFooter,
  ...frame
}: Props<V>): ReactNode {
  const { t } = useTranslation('admin');
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const urls: string[] = [value || []].flat();
  // The list can be rearranged while a slow upload is on its way.
  const latest = useRef(urls);
  useEffect(() => void (latest.current = urls));

  function change(next: string[]): void {
    latest.current = next;
    onChange(most ? next : (next[0] ?? null));
  }

  const { pendingFiles, progress, errors, uploadFiles } = useUploadQueue(kind, (url) =>
    change([...latest.current, url]),
  );
  const fileCount = urls.length + pendingFiles.length;
  const remainingCount = (most ?? 1) - fileCount;

  return (
    <Field {...frame} error={error?.message}>
      {urls.map((url, place) => {
        const others = urls.filter((_, other) => other !== place);
        return (
          <FileRow key={url} kind={kind} name={fileNameOf(url)} url={url} isSortable={fileCount > 1}>
            <OrderButtons
              name={fileNameOf(url)}
              place={place}
              count={urls.length}
              onMove={(to) => change([...others.slice(0, to), url, ...others.slice(to)])}
              onRemove={() => change(others)}
            />
          </FileRow>
        );
      })}
      {pendingFiles.map((file, index) => (
        <FileRow
          key={index}
          kind={kind}
          name={file.name}
          status={
            index === 0 ? t('upload.sent', { percent: Math.floor(progress * 100) }) : t('upload.queued')
          }
          isSortable={fileCount > 1}
        >
          <Ring size={36} fraction={index === 0 ? progress : 0} label={t('upload.progress')} />
        </FileRow>
      ))}
      {remainingCount > 0 && (
        <FileButton
          label={t(`upload.${kind}`)}
          limit={UPLOADS[kind]}
          disabled={pendingFiles.length > 0}
          most={remainingCount}
          onFiles={uploadFiles}
        />
      )}
      <FieldError message={errors.join('\n')} />
      {fileCount === 0 && emptyFooter}
    </Field>
  );
}
