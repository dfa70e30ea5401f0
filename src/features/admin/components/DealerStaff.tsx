import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffedDealer, StaffMember } from '@domain/admin/dealers';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/confirm';
import { IconButton } from '@/components/IconButton';
import { ListRow, Rows } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { http } from '@/lib/http';
import { useAppNavigation } from '@/lib/routes';
import { colors } from '@/styles';
import { useRefresh } from '../admin.api';

export function DealerStaff({ dealer }: { dealer?: StaffedDealer }): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const staff = dealer?.staff ?? [];

  async function remove({ id, name }: StaffMember): Promise<void> {
    const question = {
      title: t('dealers.removeTitle', { name }),
      body: t('dealers.removeBody'),
      action: t('dealers.remove'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await http.put(`/admin/dealer-requests/${id}`, {
      status: 'rejected',
      reason: t('dealers.removeReason', { name: dealer?.name }),
    });
    toast.done(t('dealers.removed', { name }));
    refresh();
  }

  return (
    <Card title={t('dealers.staff')}>
      {staff.length > 0 && (
        <Rows>
          {staff.map((member) => (
            <ListRow
              key={member.id}
              title={member.name}
              subtitle={member.email}
              leading={<Avatar name={member.name} size={36} />}
              trailing={
                <IconButton
                  icon="account-remove-outline"
                  label={t('common:form.remove', { name: member.name })}
                  color={colors.quiet}
                  onPress={() => remove(member)}
                />
              }
            />
          ))}
        </Rows>
      )}
      <Text variant="caption" quiet>
        {t(staff.length > 0 ? 'dealers.staffHint' : 'dealers.noStaff')}
      </Text>
      <Button
        compact
        variant="tonal"
        label={t('dealers.openQueue')}
        onPress={() => navigation.push('AdminVerification')}
      />
    </Card>
  );
}
