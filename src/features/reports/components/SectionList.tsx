import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { writtenSections } from '@domain/reports/justification';
import { SECTIONS, type SectionKey } from '@domain/reports/outlines';
import type { Snapshot } from '@domain/reports/snapshot';
import { keysOf } from '@domain/terms';
import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { loadTypesetter } from '@/lib/documents/load-typesetter';
import { colors, radius, space, TOUCH_TARGET } from '@/styles';

type Props = {
  justification: string;
  snapshot: Snapshot;
  /** Only a draft has it. */ onGoTo?: (section: SectionKey) => void;
};

/** Which sections are still empty, with a way to copy each for a funder's own form. */
export function SectionList({ justification, snapshot, onGoTo }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const sections = keysOf(SECTIONS);
  const written = writtenSections(justification);

  async function copy(section?: SectionKey): Promise<void> {
    const text = (await loadTypesetter()).portalText(justification, snapshot, section);
    if (!text) toast.note(t('sections.nothing'));
    else if (await setStringAsync(text)) toast.done(t('sections.copied'));
    else toast.note(t('sections.notCopied'));
  }

  function row(section: SectionKey): ReactNode {
    const done = written.includes(section);
    const name = t('sections.goTo', {
      section: SECTIONS[section],
      state: t(done ? 'sections.written' : 'sections.empty'),
    });
    const content = (
      <>
        <Icon
          name={done ? 'check-circle' : 'circle-outline'}
          size={20}
          color={done ? colors.teal : colors.outline}
        />
        <Text fill>{SECTIONS[section]}</Text>
      </>
    );
    return (
      <Row key={section} gap="none" style={[styles.row, done && styles.done]}>
        {onGoTo ? (
          <Touchable aria-label={name} onPress={() => onGoTo(section)} style={styles.name}>
            {content}
          </Touchable>
        ) : (
          <Row style={styles.name}>{content}</Row>
        )}
        <IconButton
          icon="content-copy"
          color={colors.quiet}
          label={t('sections.copy', { section: SECTIONS[section] })}
          onPress={() => copy(section)}
        />
      </Row>
    );
  }

  return (
    <Column>
      <Text variant="caption" quiet>
        {onGoTo && (
          <Text
            variant="caption"
            strong
          >{`${t('sections.progress', { done: written.length, of: sections.length })} `}</Text>
        )}
        {t('sections.copyHint')}
      </Text>
      <Grid min={232} most={2} gap="sm">
        {sections.map(row)}
      </Grid>
      <Button variant="text" label={t('sections.copyAll')} onPress={() => copy()} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.field, borderWidth: 1, borderColor: colors.hairline },
  done: { borderColor: colors.tealTint, backgroundColor: colors.tealMist },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.md,
    borderRadius: radius.field,
  },
});
