import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOOLS, type Tool } from '@domain/assessments/instrument';
import { INSTRUMENTS } from '@domain/assessments/instruments';
import { AREAS } from '@domain/assessments/instruments/custom';
import { bandScale, type BandScaleShape } from '@domain/assessments/scale';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSize } from '@/lib/layout';
import { BandScale } from '@/ui-kit/BandScale';
import type { Start } from '../start.vm';
import { toolIcon } from '../tool-icon';

/** A tool's bands, or for one that has none, its parts. */
function outlineOf(tool: Tool): BandScaleShape {
  const instrument = tool === 'custom' ? undefined : INSTRUMENTS[tool];
  const parts =
    instrument?.subscales?.map(({ label, keys }) => ({ label, share: keys.length })) ??
    Object.values(AREAS).map((label) => ({ label, share: 1 }));
  return (
    (instrument && bandScale(instrument)) ?? {
      segments: parts.map((part) => ({ ...part, caption: part.label, tone: 'brand', current: false })),
    }
  );
}

export function ToolCard({ tool, onStart }: { tool: Tool; onStart: (start: Start) => void }): ReactNode {
  const { t } = useTranslation('assessments');
  const isPhone = useSize() === 'phone';
  const name = TOOLS[tool];
  return (
    <Card style={styles.card}>
      <Row align={isPhone ? 'center' : 'flex-start'} style={styles.card}>
        <IconTile icon={toolIcon(tool)} size={48} />
        <Column fill gap="none">
          <Text variant="section" heading={2}>
            {name}
          </Text>
          <Text variant="caption" quiet>
            {tool === 'custom' ? t('tools.customPurpose') : INSTRUMENTS[tool].purpose}
          </Text>
        </Column>
      </Row>
      {!isPhone && <BandScale {...outlineOf(tool)} />}
      <Row wrap gap="sm">
        <Button
          fill
          compact
          variant="outline"
          icon="lightning-bolt-outline"
          label={t('tools.quick')}
          name={t('tools.quickNamed', { name })}
          onPress={() => onStart({ tool, quick: true })}
        />
        <Button
          fill
          compact
          variant="tonal"
          icon="account-outline"
          label={t('tools.forClient')}
          name={t('tools.forClientNamed', { name })}
          onPress={() => onStart({ tool })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
