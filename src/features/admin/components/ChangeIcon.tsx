import type { ReactNode } from 'react';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';

const ICONS: [about: RegExp, icon: IconName][] = [
  [/^(Imported|Uploaded)/, 'tray-arrow-up'],
  [/product/, 'wheelchair-accessibility'],
  [/dealer/, 'storefront-outline'],
  [/course/, 'school-outline'],
  [/webinar/, 'video-outline'],
  [/announcement/, 'bullhorn-outline'],
  [/account/, 'account-outline'],
];

export function ChangeIcon({ action }: { action: string }): ReactNode {
  return (
    <IconTile tone="brand" icon={ICONS.find(([about]) => about.test(action))?.[1] ?? 'pencil-outline'} />
  );
}
