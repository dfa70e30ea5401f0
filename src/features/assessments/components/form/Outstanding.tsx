import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { fieldsOf } from '@domain/assessments/answers';
import type { Instrument, Item } from '@domain/assessments/instrument';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWorksheet, useWorksheetState } from '../../worksheet.store';

const MOST_NAMED = 6;

function Link({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation('assessments');
  const { open } = useWorksheet();
  return (
    <Chip label={item.label} name={t('running.goTo', { name: item.label })} onPress={() => open(item.key)} />
  );
}

/** Whatever keeps Complete disabled, each a press away. */
export function Outstanding({ instrument }: { instrument: Instrument }): ReactNode {
  const { t } = useTranslation('assessments');
  const blocking = useWorksheetState(
    useShallow(({ evaluation: { items, missing, problems } }) =>
      items
        .filter(
          (item) => missing.includes(item) || [item, ...fieldsOf(item)].some(({ key }) => problems[key]),
        )
        .map(({ key }) => key),
    ),
  );
  // The tick and the total are drawn first.
  const keys = useDeferredValue(blocking);
  if (keys.length === 0) return null;
  return (
    <Card title={t('running.missing')}>
      <Row wrap gap="sm">
        {instrument.items
          .filter(({ key }) => keys.includes(key))
          .slice(0, MOST_NAMED)
          .map((item) => (
            <Link key={item.key} item={item} />
          ))}
        {keys.length > MOST_NAMED && (
          <Text quiet>{t('running.more', { count: keys.length - MOST_NAMED })}</Text>
        )}
      </Row>
    </Card>
  );
}
