import { useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useRef, type ReactNode } from 'react';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { PlayerView } from '@/features/learning/components/Video';
import { serverUrl } from '@/lib/http';
import type { LiveRoomProps } from '@/lib/live-room';
import { colors, space } from '@/styles';

function Loop({ url }: { url: string }): ReactNode {
  // A browser starts a video by itself only when it is muted.
  const player = useVideoPlayer(serverUrl(url), (created) =>
    Object.assign(created, { loop: true, muted: true }),
  );
  const started = useRef(false);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'readyToPlay' || started.current) return;
    started.current = true;
    player.play();
  });
  return <PlayerView player={player} />;
}

/** Stands in for a live video service by playing the webinar's recording round and round. */
export function RecordingRoom({ roomName, displayName, recordingUrl }: LiveRoomProps): ReactNode {
  if (recordingUrl) return <Loop url={recordingUrl} />;
  return (
    <Column fill justify="center" gap="xs" style={{ padding: space.xl }}>
      <Text variant="item" center color={colors.white}>{`${displayName} has joined ${roomName}`}</Text>
      <Text center color={colors.white}>
        The development room plays a webinar’s recording, and this one has none.
      </Text>
    </Column>
  );
}
