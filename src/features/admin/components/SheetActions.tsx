import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetSubject } from '@domain/admin/imports';
import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { useSize } from '@/lib/layout';
import { useAppNavigation } from '@/lib/routes';
import { downloadSheet } from '../admin.api';

/** Add, import and export, for a table's header. Whatever does not fit goes into a menu. */
export function SheetActions({ subject, onAdd }: { subject: SheetSubject; onAdd: () => void }): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const size = useSize();
  const actions: MenuAction[] = [
    {
      label: t('imports.import'),
      icon: 'tray-arrow-up',
      onPress: () => navigation.push('AdminImport', { subject }),
    },
    {
      label: t('imports.exportExcel'),
      icon: 'file-excel-outline',
      onPress: () => downloadSheet(subject, 'export', 'xlsx'),
    },
    {
      label: t('imports.exportCsv'),
      icon: 'file-delimited-outline',
      onPress: () => downloadSheet(subject, 'export', 'csv'),
    },
  ];
  const add = t(`${subject}.add`);
  return (
    <>
      {size === 'desktop' &&
        actions.map((action) => <Button key={action.label} compact variant="outline" {...action} />)}
      <Button
        compact
        icon="plus"
        label={size === 'phone' ? t('common:add') : add}
        name={add}
        onPress={onAdd}
      />
      {size !== 'desktop' && (
        <ActionMenu title={t('imports.menu')} label={t('imports.menu')} actions={actions} />
      )}
    </>
  );
}
