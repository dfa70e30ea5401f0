import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dealer } from '@domain/dealers/dealer';
import { Button, type ButtonProps } from '@/components/Button';
import { useAppNavigation } from '@/lib/routes';
import { dial } from '../contact';

type Look = Pick<ButtonProps, 'variant' | 'compact' | 'fill'>;

function CallButton({ phone, ...look }: Look & { phone: string }): ReactNode {
  const { t } = useTranslation('dealers');
  return (
    phone !== '' && (
      <Button {...look} icon="phone-outline" label={t('call', { phone })} onPress={() => dial(phone)} />
    )
  );
}

/** Opens a request, or offers the phone number when nobody at the dealer could read one. */
export function ContactButton({ dealer, ...look }: Look & { dealer: Dealer }): ReactNode {
  const { t } = useTranslation('dealers');
  const navigation = useAppNavigation();
  if (!dealer.takesRequests) return <CallButton {...look} phone={dealer.phone || dealer.repPhone} />;
  return (
    <Button
      {...look}
      icon={look.compact ? undefined : 'truck-outline'}
      label={t(look.compact ? 'request' : 'requestLong')}
      onPress={() => navigation.navigate('RequestTrial', { dealerId: dealer.id })}
    />
  );
}
