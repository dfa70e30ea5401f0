import type { ComponentType } from 'react';

export type LiveRoomProps = { roomName: string; displayName: string; recordingUrl?: string };

/**
 * A live video service. Its view fills a 16:9 frame, joins the room when mounted and leaves when unmounted.
 * The app measures attendance itself for as long as the view is mounted.
 */
export interface LiveRoom {
  View: ComponentType<LiveRoomProps>;
}
