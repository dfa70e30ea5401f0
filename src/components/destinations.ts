import type { IconName } from '@/components/Icon';

/** The places in the sidebar, in order. Every screen belongs to one. */
export const DESTINATIONS = {
  Home: 'home-variant-outline',
  Clients: 'account-multiple-outline',
  Tools: 'clipboard-pulse-outline',
  Reports: 'file-document-outline',
  Catalogue: 'wheelchair-accessibility',
  Dealers: 'map-marker-outline',
  Trials: 'truck-outline',
  Learning: 'school-outline',
  Cpd: 'certificate-outline',
  Notifications: 'bell-outline',
  Settings: 'cog-outline',
  Admin: 'shield-crown-outline',
} satisfies Record<string, IconName>;

export type Destination = keyof typeof DESTINATIONS;

export const TAB_DESTINATIONS: Destination[] = ['Home', 'Clients', 'Tools', 'Catalogue'];
