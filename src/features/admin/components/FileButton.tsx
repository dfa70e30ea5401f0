import { useState, type DragEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FileLimit } from '@domain/admin/uploads';
import { FieldError } from '@/components/form/Field';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { errorText } from '@/lib/error-text';
import { colors, radius, space } from '@/styles';
import { Bar } from '@/ui-kit/Progress';
import { chooseFiles, withinLimit } from '../choose-files';
import type { Sending } from '../upload.vm';

type Props = {
  label: string;
  limit: FileLimit;
  most?: number;
  sending?: Sending;
  disabled?: boolean;
  onFiles: (files: File[]) => Promise<unknown>;
};

/** Takes files by a press or a drop, shows how far they have gone, and keeps the reason for a refusal in view. */
export function FileButton({ label, limit, most = 1, sending, disabled, onFiles }: Props): ReactNode {
  const { t } = useTranslation('admin');
  const [problem, setProblem] = useState<string>();
  const [isUnderFile, setUnderFile] = useState(false);
  const stage =
    sending && t(sending.fraction < 1 ? 'upload.sending' : 'upload.checking', { name: sending.name });

  function take(files: () => Promise<File[]>): void {
    if (sending || disabled) return;
    setProblem(undefined);
    files()
      .then(onFiles)
      .catch((error) => setProblem(errorText(error)));
  }

  function follow(event: DragEvent): void {
    // The browser would otherwise open a dropped file in place of the form.
    event.preventDefault();
    setUnderFile(event.type === 'dragover');
    if (event.type === 'drop')
      take(async () => withinLimit(Array.from(event.dataTransfer.files), limit, most));
  }

  return (
    <div
      onDragOver={follow}
      onDragLeave={follow}
      onDrop={follow}
      style={{ display: 'flex', flexDirection: 'column', gap: space.sm }}
    >
      <Touchable
        aria-busy={Boolean(sending)}
        disabled={disabled}
        onPress={() => take(() => chooseFiles(limit, most))}
        style={[styles.zone, isUnderFile && styles.underFile, disabled && styles.disabled]}
      >
        <Summary
          title={stage ?? label}
          subtitle={t('upload.limit', { formats: limit.formats, megabytes: limit.megabytes })}
          color={colors.teal}
          leading={<IconTile icon="tray-arrow-up" size={44} />}
        />
      </Touchable>
      {sending && <Bar fraction={sending.fraction} label={t('upload.progress')} />}
      <FieldError message={problem} />
    </div>
  );
}

const styles = StyleSheet.create({
  zone: {
    padding: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.teal,
    backgroundColor: colors.tealMist,
  },
  underFile: { borderStyle: 'solid', backgroundColor: colors.tealTint },
  disabled: { opacity: 0.5 },
});
