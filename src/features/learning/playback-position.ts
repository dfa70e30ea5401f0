import type { VideoPlayer } from 'expo-video';
import { useEffect, useRef } from 'react';
import { useEngine } from '@/lib/sync/hooks';

const SAVE_INTERVAL_MS = 1000;
/** A video that was left beyond this fraction of its duration starts again. */
const FINISHED_FRACTION = 0.98;

/** Stores the position of the video at `url` on this device, and seeks to it the next time that the video is ready. */
export function usePlaybackPosition(player: VideoPlayer, url: string, isReady: boolean): void {
  const { cache } = useEngine().device;
  // Undefined until restored. `isReady` also toggles while the player buffers, which must not seek again.
  const savedSeconds = useRef<number>(undefined);

  useEffect(() => {
    if (!isReady) return undefined;
    const noteName = `video ${url}`;
    let isActive = true;

    function restorePosition(seconds = 0): void {
      if (!isActive) return;
      savedSeconds.current = seconds;
      if (seconds > 0) player.seekBy(seconds - player.currentTime);
    }

    function savePosition(): void {
      const isFinished = player.currentTime > player.duration * FINISHED_FRACTION;
      const seconds = isFinished ? 0 : Math.floor(player.currentTime);
      if (savedSeconds.current === undefined || savedSeconds.current === seconds) return;
      savedSeconds.current = seconds;
      // A lost position only restarts the video.
      cache.setNote(noteName, seconds).catch(() => undefined);
    }

    if (savedSeconds.current === undefined)
      cache.note<number>(noteName).then(restorePosition, () => restorePosition());
    const timer = setInterval(savePosition, SAVE_INTERVAL_MS);
    return () => {
      isActive = false;
      clearInterval(timer);
    };
  }, [cache, isReady, player, url]);
}
