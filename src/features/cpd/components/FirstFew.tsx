import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Rows } from '@/components/ListRow';

/** The first rows of a card, with the rest one press away. A single extra row is just shown. */
export function FirstFew({ most, children: rows }: { most: number; children: ReactNode[] }): ReactNode {
  const { t } = useTranslation('cpd');
  const [all, setAll] = useState(false);
  if (all || rows.length <= most + 1) return <Rows>{rows}</Rows>;
  return (
    <>
      <Rows>{rows.slice(0, most)}</Rows>
      <Button
        compact
        variant="tonal"
        label={t('showAll', { count: rows.length })}
        onPress={() => setAll(true)}
      />
    </>
  );
}
