import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffedDealer } from '@domain/admin/dealers';
import { DealerEditor } from '@/features/admin/components/DealerEditor';
import { EditorOf } from '@/features/admin/components/EditorOf';
import type { ScreenProps } from '@/lib/routes';

export default function AdminDealer({ route }: ScreenProps<'AdminDealer'>): ReactNode {
  const { t } = useTranslation('admin');
  return (
    <EditorOf<StaffedDealer> url="/admin/dealers" id={route.params.dealerId} title={t('dealers.edit')}>
      {(dealer) => <DealerEditor key={dealer?.id} dealer={dealer} />}
    </EditorOf>
  );
}
