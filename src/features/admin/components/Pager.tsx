import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TABLE_PAGE_SIZE } from '@domain/admin/table';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { ScrollToTopContext } from './ConsolePage';

type Props = { page: number; total: number; onTurn: (page: number) => void };

export function Pager({ page, total, onTurn }: Props): ReactNode {
  const { t } = useTranslation('admin');
  const scrollToTop = use(ScrollToTopContext);
  const pages = Math.ceil(total / TABLE_PAGE_SIZE);
  const first = (page - 1) * TABLE_PAGE_SIZE + 1;

  function turn(by: number): void {
    onTurn(page + by);
    scrollToTop();
  }

  return (
    <Row gap="xs">
      <Text variant="caption" quiet fill role="status">
        {t('table.range', { first, last: Math.min(total, page * TABLE_PAGE_SIZE), total })}
      </Text>
      {pages > 1 && (
        <>
          <IconButton
            icon="chevron-left"
            label={t('table.previous')}
            disabled={page <= 1}
            onPress={() => turn(-1)}
          />
          <Text variant="caption" strong>
            {t('table.page', { page, pages })}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('table.next')}
            disabled={page >= pages}
            onPress={() => turn(1)}
          />
        </>
      )}
    </Row>
  );
}
