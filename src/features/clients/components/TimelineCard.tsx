import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow, Rows } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import type { TimelineEntry } from '../timeline.vm';

type Props = { title: string; entries: TimelineEntry[]; action?: ReactNode };

export function TimelineCard({ title, entries, action }: Props): ReactNode {
  const { t } = useTranslation('clients');
  const [count, setCount] = useState(10);
  if (entries.length === 0) return null;
  return (
    <Card title={title} action={action}>
      <Rows>
        {entries.slice(0, count).map(({ id, icon, pill, open, ...words }) => (
          <ListRow
            key={`${icon} ${id}`}
            title={words.title}
            subtitle={words.subtitle}
            leading={<IconTile icon={icon} tone="brand" />}
            trailing={<Pill {...pill} />}
            onPress={open}
          />
        ))}
      </Rows>
      {entries.length > count && (
        <Button variant="text" label={t('timeline.showMore')} onPress={() => setCount(count + 30)} />
      )}
    </Card>
  );
}
