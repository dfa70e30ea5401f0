import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Block } from '@domain/learning/course';
import { Markup } from '@/components/Markup';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { serverUrl } from '@/lib/http';
import { colors, radius } from '@/styles';
import { CheckQuestion } from './CheckQuestion';
import { Video } from './Video';

function Picture({ url, caption }: { url: string; caption: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(16 / 9);
  return (
    <Image
      source={serverUrl(url)}
      accessibilityLabel={caption}
      contentFit="contain"
      // Never taller than it is wide, so that a portrait picture does not fill several screens.
      onLoad={({ source }) => setAspectRatio(Math.max(1, source.width / source.height))}
      style={[styles.picture, { aspectRatio }]}
    />
  );
}

export function LessonBlock({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation('learning');
  if (block.kind === 'text') return <Markup text={block.text} />;
  if (block.kind === 'question') return <CheckQuestion {...block} />;
  return (
    <Column role="figure" gap="sm">
      {block.kind === 'picture' ? <Picture {...block} /> : <Video url={block.url} label={t('video.label')} />}
      <Text variant="caption" quiet>
        {block.caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radius.button, backgroundColor: colors.tealMist },
});
