import type { ActivityKind } from '@domain/cpd/entries';
import type { CpdBody } from '@domain/records/cpd';
import type { IconName } from '@/components/Icon';

const ICONS: Record<ActivityKind | CpdBody['source'], IconName> = {
  course: 'school-outline',
  webinar: 'video-outline',
  manual: 'notebook-outline',
  workshop: 'lightbulb-on-outline',
  conference: 'badge-account-outline',
  in_service: 'presentation',
  supervision: 'account-supervisor-outline',
  peer_group: 'forum-outline',
  reading: 'book-open-page-variant-outline',
  teaching: 'human-male-board',
  quality: 'chart-box-outline',
};

export const entryIcon = ({ kind, source }: CpdBody): IconName => ICONS[kind ?? source];
