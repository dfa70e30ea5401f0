import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { serverUrl } from '@/lib/http';
import { colors, radius, space } from '@/styles';
import { useOnTop } from '../attention';
import { usePlaybackPosition } from '../playback-position';

/** The dark 16:9 frame that holds a recording or a live room. */
export function VideoFrame({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.frame}>
      {children}
    </View>
  );
}

export function PlayerView({ player }: { player: VideoPlayer }): ReactNode {
  return <VideoView player={player} playsInline fullscreenOptions={{ enable: true }} style={styles.video} />;
}

function Playback({ url, onRetry }: { url: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['learning', 'common']);
  const player = useVideoPlayer(serverUrl(url));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  usePlaybackPosition(player, url, status === 'readyToPlay');
  const onTop = useOnTop();
  useEffect(() => {
    if (!onTop) player.pause();
  }, [onTop, player]);

  if (status !== 'error') return <PlayerView player={player} />;
  return (
    <Column fill align="center" justify="center" style={styles.failure}>
      <Text role="alert" center color={colors.white}>
        {t('video.failed')}
      </Text>
      <Button compact variant="onHero" icon="refresh" label={t('common:retry')} onPress={onRetry} />
    </Column>
  );
}

export function Video({ url, label }: { url: string; label: string }): ReactNode {
  const [attempt, setAttempt] = useState(0);
  return (
    <VideoFrame label={label}>
      <Playback key={attempt} url={url} onRetry={() => setAttempt(attempt + 1)} />
    </VideoFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    borderRadius: radius.button,
    backgroundColor: colors.ink,
    overflow: 'hidden',
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
  failure: { padding: space.lg },
});
