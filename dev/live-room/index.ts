import type { LiveRoom } from '@/lib/live-room';

export const liveRoom: LiveRoom | undefined = undefined;
