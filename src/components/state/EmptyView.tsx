import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors, space, tones, type Tone } from '@/styles';
import { Button, type ButtonProps } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column } from '../Stack';
import { Text } from '../Text';

type Props = { icon: IconName; title: string; body?: string; action?: ButtonProps; tone?: Tone };

/** The subject's icon, hung on a plumb line in front of two record cards. */
function Scene({ icon, tone }: Pick<Props, 'icon' | 'tone'>): ReactNode {
  return (
    <View aria-hidden style={styles.scene}>
      <Svg width={200} height={144}>
        <Circle cx={100} cy={74} r={62} fill={tones[tone ?? 'brand'].fill} opacity={0.8} />
        {['rotate(-9 58 84) translate(22 46)', 'rotate(8 142 84) translate(106 46)'].map((transform) => (
          <G key={transform} transform={transform}>
            <Rect width={72} height={76} rx={12} fill={colors.card} stroke={colors.edge} />
            <Path
              d="M14 20h44M14 38h44M14 56h44"
              stroke={colors.hairline}
              strokeWidth={6}
              strokeLinecap="round"
            />
          </G>
        ))}
        <Path d="M100 6v52" stroke={colors.teal} strokeWidth={2} />
        <Circle cx={100} cy={6} r={4} fill={colors.teal} />
        <Ellipse cx={100} cy={138} rx={30} ry={4} fill={colors.ink} opacity={0.07} />
        <Path d="M166 18v12M160 24h12" stroke={tones.caution.solid} strokeWidth={3} strokeLinecap="round" />
        <Circle cx={32} cy={28} r={4} fill={colors.tealBright} />
      </Svg>
      <View style={styles.bob}>
        <IconTile icon={icon} size={64} tone={tone} />
      </View>
    </View>
  );
}

export function EmptyView({ icon, title, body, action, tone }: Props): ReactNode {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.view}>
      <Scene icon={icon} tone={tone} />
      <Column gap="xs" style={styles.words}>
        <Text variant="section" center heading={2}>
          {title}
        </Text>
        {body !== undefined && (
          <Text quiet center>
            {body}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, paddingVertical: space.xxl, paddingHorizontal: space.sm },
  scene: { alignItems: 'center' },
  bob: { position: 'absolute', top: 54 },
  words: { maxWidth: 380, width: '100%' },
});
