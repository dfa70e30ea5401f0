import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ReportBody } from '@domain/records/report';
import { REPORT_LIMITS } from '@domain/reports/limits';
import type { Snapshot } from '@domain/reports/snapshot';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { Awaiting } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import type { useProductsById } from '@/features/catalogue/catalogue.api';
import { VerdictPill } from '@/features/catalogue/components/Findings';
import { ProductImage } from '@/features/catalogue/components/ProductImage';
import { ProductPicker } from '@/features/catalogue/components/ProductPicker';
import { colors } from '@/styles';

type Props = {
  control: Control<ReportBody>;
  products: ReturnType<typeof useProductsById>;
  snapshot: Snapshot;
  trialsMissing: boolean;
};

export function EquipmentChoices({ control, products, snapshot, trialsMissing }: Props): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const {
    field: { value: chosen, onChange },
  } = useController({ control, name: 'productIds' });
  const [choosing, setChoosing] = useState(false);
  const add = chosen.length < REPORT_LIMITS.products && (
    <Button
      variant="text"
      icon="plus"
      label={t('common:add')}
      name={t('builder.addEquipment')}
      onPress={() => setChoosing(true)}
    />
  );
  return (
    <Card title={t('builder.equipment')} action={add}>
      {chosen.length === 0 && <Text quiet>{t('builder.noEquipment')}</Text>}
      {!products.data && <Awaiting query={products} rows={chosen.length} />}
      {snapshot.products.map(({ id, name, category, picture, verdict }) => (
        <Row key={id}>
          <ProductImage product={{ category, imageUrls: picture ? [picture] : [] }} size={64} />
          <Column fill gap="xs">
            <Text strong>{name}</Text>
            <VerdictPill verdict={verdict} />
          </Column>
          <IconButton
            icon="close"
            color={colors.quiet}
            label={t('common:form.remove', { name })}
            onPress={() => onChange(chosen.filter((other) => other !== id))}
          />
        </Row>
      ))}
      {snapshot.trials.length > 0 && (
        <Text variant="caption" quiet>
          {t('builder.trials', { count: snapshot.trials.length })}
        </Text>
      )}
      {trialsMissing && <Notice tone="caution" text={t('builder.trialsMissing')} />}
      {choosing && (
        <ProductPicker
          exclude={chosen}
          onChoose={({ id }) => onChange([...chosen, id])}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
