import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecide } from '@/features/verification/verification.api';
import type { StaffedDealer, StaffMember } from '@domain/admin/dealers';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/confirm';
import { IconButton } from '@/components/IconButton';
import { ListRow, Rows } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/lib/routes';
import { colors } from '@/styles';

export function DealerStaff({ dealer }: { dealer?: StaffedDealer }): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const decide = useDecide();
  const staff = dealer?.staff ?? [];

  async function remove({ id, name }: StaffMember): Promise<void> {
    const question = {
      title: t('dealers.removeTitle', { name }),
      body: t('dealers.removeBody'),
      action: t('dealers.remove'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    const reason = t('dealers.removeReason', { name: dealer?.name });
    await decide(id, { status: 'rejected', reason }, t('dealers.removed', { name }));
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
