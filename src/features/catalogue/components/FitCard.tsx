import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fitOf, sizeVerdicts, VERDICT_TONES, VERDICTS } from '@domain/catalogue/fit';
import type { Product } from '@domain/catalogue/product';
import { sizeLabel } from '@domain/catalogue/sizes';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { ClientPicker } from '@/features/clients/components/ClientPicker';
import { useToday } from '@/lib/clock';
import { FIT_MEASURES, measureText, type Match } from '../match.vm';
import { Findings, VerdictPill } from './Findings';

function Sizes({ product, match }: { product: Product; match: Match }): ReactNode {
  const { t } = useTranslation('catalogue');
  const sizes = sizeVerdicts(product, match.criteria);
  if (sizes.length < 2) return null;
  const possible = sizes.filter(({ verdict }) => verdict !== 'excluded');
  return (
    <Column gap="xs">
      <Text variant="caption" strong quiet>
        {t('fit.sizes')}
      </Text>
      <Row wrap gap="sm">
        {possible.map(({ size, verdict }, place) => (
          <Pill
            key={place}
            tone={VERDICT_TONES[verdict]}
            label={t('fit.size', { size: sizeLabel(size), verdict: VERDICTS[verdict].toLowerCase() })}
          />
        ))}
        {possible.length < sizes.length && (
          <Pill label={t('fit.sizesOut', { count: sizes.length - possible.length })} />
        )}
      </Row>
    </Column>
  );
}

type Props = { product: Product; match?: Match; onChoose: (clientId: string) => void };

export function FitCard({ product, match, onChoose }: Props): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'fit' });
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const chooser = (
    <>
      <Button
        compact
        variant="tonal"
        label={t(match ? 'another' : 'choose')}
        onPress={() => setChoosing(true)}
      />
      {choosing && <ClientPicker onChoose={({ id }) => onChoose(id)} onClose={() => setChoosing(false)} />}
    </>
  );
  if (!match) {
    return (
      <Card>
        <Summary
          title={t('title')}
          subtitle={t('prompt')}
          leading={<IconTile icon="ruler" size={44} tone="brand" />}
        />
        {chooser}
      </Card>
    );
  }
  const fit = fitOf(product, match.criteria);
  const measures = FIT_MEASURES.flatMap((measure) => measureText(match, measure, today) ?? []);
  return (
    <Card title={t('titleFor', { name: match.name })}>
      <VerdictPill verdict={fit.verdict} />
      <Findings large fit={fit} />
      {fit.size && <Sizes product={product} match={match} />}
      <Text variant="caption" quiet>
        {[...measures, t('caveat')].join('\n')}
      </Text>
      {chooser}
    </Card>
  );
}
