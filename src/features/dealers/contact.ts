import { openURL } from 'expo-linking';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';

// A tablet may have nothing that makes calls.
const open = (url: string): void => void openURL(url).catch(() => toast.note(i18n.t('dealers:noApp')));

export const dial = (phone: string): void => open(`tel:${phone.replace(/[^\d+]/g, '')}`);

export const writeTo = (email: string): void => open(`mailto:${email}`);
