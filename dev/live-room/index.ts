import type { LiveRoom } from '@/lib/live-room';
import { RecordingRoom } from './RecordingRoom';

export const liveRoom: LiveRoom = { View: RecordingRoom };
