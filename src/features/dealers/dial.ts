import { openURL } from 'expo-linking';

export const dial = (phone: string): Promise<unknown> => openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
