import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FileLimit } from '@domain/admin/uploads';
import { FieldError } from '@/components/form/Field';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { Column } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { errorText } from '@/lib/error-text';
import { colors, radius, space } from '@/styles';
import { Bar } from '@/ui-kit/Progress';
import type { Sending } from '../upload.vm';

type Props = {
  label: string;
  limit: FileLimit & { formats: string };
  sending?: Sending;
  onPress: () => Promise<unknown>;
};

/** Asks for a file, shows how far it has gone, and keeps the reason for a refusal in view. */
export function FileButton({ label, limit, sending, onPress }: Props): ReactNode {
  const { t } = useTranslation('admin');
  const [problem, setProblem] = useState<string>();
  const stage =
    sending && t(sending.fraction < 1 ? 'upload.sending' : 'upload.checking', { name: sending.name });

  function choose(): void {
    if (sending) return;
    setProblem(undefined);
    onPress().catch((error) => setProblem(errorText(error)));
  }

  return (
    <Column gap="sm">
      <Touchable aria-busy={Boolean(sending)} onPress={choose} style={styles.zone}>
        <Summary
          title={stage ?? label}
          subtitle={t('upload.limit', { formats: limit.formats, megabytes: limit.megabytes })}
          color={colors.teal}
          leading={<IconTile icon="tray-arrow-up" size={44} />}
        />
      </Touchable>
      {sending && <Bar fraction={sending.fraction} label={t('upload.progress')} />}
      <FieldError message={problem} />
    </Column>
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
});
