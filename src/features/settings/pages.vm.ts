import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { useMe } from '@/lib/me';

export type SettingsPage =
  'Profile' | 'ChangePassword' | 'Devices' | 'DealerApplication' | 'About' | 'DeleteAccount';

export type Signpost = { icon: IconName; title: string; subtitle?: string; destructive?: boolean };

/** The pages under Settings that this user is offered, in order. */
export function useSettingsPages(): (Signpost & { page: SettingsPage })[] {
  const { t } = useTranslation('settings');
  const { role, dealerStatus } = useMe();
  const words = (key: 'profile' | 'password' | 'devices' | 'about' | 'deletion'): Omit<Signpost, 'icon'> => ({
    title: t(`${key}.title`),
    subtitle: t(`${key}.detail`),
  });
  const dealer = { title: t('dealer.title'), subtitle: t(`dealer.${dealerStatus}.status`) };
  return (
    [
      { page: 'Profile', icon: 'account-outline', ...words('profile') },
      { page: 'ChangePassword', icon: 'key-outline', ...words('password') },
      { page: 'Devices', icon: 'devices', ...words('devices') },
      { page: 'DealerApplication', icon: 'storefront-outline', ...dealer },
      { page: 'About', icon: 'information-outline', ...words('about') },
      { page: 'DeleteAccount', icon: 'account-remove-outline', destructive: true, ...words('deletion') },
    ] as const
  ).filter(({ page }) => page !== 'DealerApplication' || role !== 'admin');
}
