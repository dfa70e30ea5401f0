import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, tones, type Tone } from '@/styles';
import { Icon, type IconName } from './Icon';

type TileProps = { size?: number; /** A flat tint in place of the teal gradient. */ tone?: Tone };

export function Tile({ size = 40, tone, children }: TileProps & { children: ReactNode }): ReactNode {
  const shape = [styles.tile, { width: size, height: size, borderRadius: size * 0.3 }];
  if (tone) return <View style={[shape, { backgroundColor: tones[tone].fill }]}>{children}</View>;
  return (
    <LinearGradient colors={gradients.tile} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={shape}>
      {children}
    </LinearGradient>
  );
}

export function IconTile({ icon, size = 40, tone }: TileProps & { icon: IconName }): ReactNode {
  return (
    <Tile size={size} tone={tone}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone ? tones[tone].text : colors.white} />
    </Tile>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
