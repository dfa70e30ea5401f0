import { Image } from 'expo-image';
import { useEffect, useRef, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UPLOADS, type UploadKind } from '@domain/admin/uploads';
import { fileNameOf } from '@domain/file-names';
import { Field } from '@/components/form/Field';
import type { FieldProps } from '@/components/form/use-zod-form';
import { IconTile } from '@/components/IconTile';
import { OrderButtons } from '@/components/OrderButtons';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { serverUrl } from '@/lib/http';
import { colors, radius, space } from '@/styles';
import { useFileSender } from '../upload.vm';
import { FileButton } from './FileButton';

const ICONS = { document: 'file-document-outline', video: 'play-box-outline' } as const;

type Props<V extends FieldValues> = FieldProps<V> & {
  kind: UploadKind;
  /** Makes the value a list of up to this many addresses. Without it the value is one address, or null. */
  most?: number;
};

export function UploadField<V extends FieldValues>({
  control,
  name,
  kind,
  most,
  ...frame
}: Props<V>): ReactNode {
  const { t } = useTranslation('admin');
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const urls: string[] = [value || []].flat();
  const { sending, send } = useFileSender();
  const room = (most ?? 1) - urls.length;
  // The list can be rearranged while a slow upload is on its way.
  const latest = useRef(urls);
  useEffect(() => void (latest.current = urls));

  function change(next: string[]): void {
    latest.current = next;
    onChange(most ? next : (next[0] ?? null));
  }

  async function upload(files: File[]): Promise<void> {
    for (const file of files) {
      const { url } = await send<{ url: string }>('/admin/files', { kind }, file);
      change([...latest.current, url]);
    }
  }

  return (
    <Field {...frame} error={error?.message}>
      {urls.map((url, place) => {
        const others = urls.filter((_, other) => other !== place);
        return (
          <Row key={url} wrap gap="sm" justify="flex-end" style={styles.file}>
            {kind === 'picture' ? (
              <Image
                source={serverUrl(url)}
                accessibilityLabel=""
                contentFit="contain"
                style={styles.thumbnail}
              />
            ) : (
              <IconTile icon={ICONS[kind]} tone="brand" size={44} />
            )}
            <Text strong fill numberOfLines={2} style={styles.name}>
              {fileNameOf(url)}
            </Text>
            <OrderButtons
              name={fileNameOf(url)}
              place={place}
              count={urls.length}
              onMove={(to) => change([...others.slice(0, to), url, ...others.slice(to)])}
              onRemove={() => change(others)}
            />
          </Row>
        );
      })}
      {room > 0 && (
        <FileButton
          label={t(`upload.${kind}`)}
          limit={UPLOADS[kind]}
          sending={sending}
          most={room}
          onFiles={upload}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  file: {
    padding: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  thumbnail: { width: 56, height: 56, borderRadius: radius.field, backgroundColor: colors.tealMist },
  name: { minWidth: 120, paddingLeft: space.xs },
});
