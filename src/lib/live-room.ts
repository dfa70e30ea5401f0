import type { ComponentType } from 'react';

export type LiveRoomProps = { roomName: string; displayName: string; recordingUrl?: string };

/** A live video service. Its view joins the room when mounted and leaves when unmounted. */
export interface LiveRoom {
  View: ComponentType<LiveRoomProps>;
}
