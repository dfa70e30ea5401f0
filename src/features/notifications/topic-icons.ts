import type { Topic } from '@domain/terms';
import type { IconName } from '@/components/Icon';

export const TOPIC_ICONS: Record<Topic, IconName> = {
  webinar: 'video-outline',
  update: 'bullhorn-outline',
  trial: 'truck-outline',
};
