import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Circle, Ellipse, G, Line, Path } from 'react-native-svg';
import type { Answers } from '@domain/assessments/instrument';
import { SITES, siteText, skinAt, type DrawnSite } from '@domain/assessments/instruments/skin-sites';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, tones, TOUCH_TARGET } from '@/styles';
import { Figure, FigureText } from '@/ui-kit/Figure';
import { BODY_HEIGHT, HALF_LINES, HALF_OUTLINE, LANDMARKS, type Landmark } from './body-shape';
import { skinLook } from './skin-looks';

const LABEL_WIDTH = 62;
const DOT_REACH = 22;
const PEN = {
  stroke: colors.teal,
  strokeWidth: 1.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

type Props = {
  answers: Answers;
  /** Without it the diagram is only read. */ onPress?: (site: DrawnSite) => void;
};

function Drawing({ answers, width }: { answers: Answers; width: number }): ReactNode {
  const { t } = useTranslation('assessments');
  const edge = (width - LABEL_WIDTH) / 2;
  return (
    <G transform={`translate(${width / 2} 0)`}>
      <FigureText strong x={-edge} y={84}>
        {t('skin.left')}
      </FigureText>
      <FigureText strong x={edge} y={84}>
        {t('skin.right')}
      </FigureText>
      <Ellipse cy={397} rx={52} ry={6} fill={colors.ink} opacity={0.06} />
      {[-1, 1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Path d={`${HALF_OUTLINE}H-1V46Z`} fill={colors.tealTint} />
          <Path d={HALF_OUTLINE} fill="none" {...PEN} />
          <Path d={HALF_LINES} fill="none" {...PEN} opacity={0.35} />
          <Ellipse cx={19} cy={32} rx={3.5} ry={6} fill={colors.tealTint} {...PEN} />
        </G>
      ))}
      <Path
        d="M0 4C13 4 20 14 20 26C20 38 14 49 0 51C-14 49-20 38-20 26C-20 14-13 4 0 4Z"
        fill={colors.teal}
      />
      {LANDMARKS.map(({ site, side, x, y, labelY }) => (
        <Line
          key={site}
          x1={side * x}
          y1={y}
          x2={side * edge}
          y2={labelY}
          stroke={colors.outline}
          strokeDasharray="2 3"
        />
      ))}
      {LANDMARKS.map(({ site, side, x, y }) => {
        const state = skinAt(site, answers);
        const { solid } = tones[skinLook(state).tone];
        return (
          <G key={site}>
            {state && state !== 'normal' && (
              <Circle cx={side * x} cy={y} r={13} fill={solid} opacity={0.28} />
            )}
            <Circle
              cx={side * x}
              cy={y}
              r={6}
              fill={state ? solid : colors.white}
              stroke={state ? colors.white : colors.teal}
              strokeWidth={2}
            />
          </G>
        );
      })}
    </G>
  );
}

function Label({ landmark, answers, onPress }: Props & { landmark: Landmark }): ReactNode {
  const { t } = useTranslation('assessments');
  const { site, part, side, labelY } = landmark;
  const { tone, icon } = skinLook(skinAt(site, answers));
  const { text, fill } = tones[tone];
  const frame = {
    'aria-label': `${SITES[site]}: ${siteText(site, answers) || t('skin.unchecked')}`,
    style: [
      styles.label,
      [styles.left, styles.middle, styles.right][side + 1],
      { top: labelY - TOUCH_TARGET / 2, backgroundColor: fill },
    ],
    children: (
      <>
        <Icon name={icon} size={16} color={text} />
        {/* The labels sit at fixed places. The list serves larger text. */}
        <Text strong color={text} allowFontScaling={false} style={styles.name}>
          {t(`skin.parts.${part}`)}
        </Text>
      </>
    ),
  };
  return onPress ? (
    <Touchable {...frame} onPress={() => onPress(site)} />
  ) : (
    <View accessible role="img" {...frame} />
  );
}

/** The 13 skin sites. They lie too close together for a thumb, so each also has a full-size label to press. */
export function BodyDiagram({ answers, onPress }: Props): ReactNode {
  const { t } = useTranslation('assessments');
  return (
    <View style={styles.diagram}>
      <Figure label={t('skin.figure')} height={BODY_HEIGHT}>
        {(width) => <Drawing answers={answers} width={width} />}
      </Figure>
      {LANDMARKS.map((landmark) => (
        <Fragment key={landmark.site}>
          {onPress && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onPress(landmark.site)}
              style={[
                styles.dot,
                { top: landmark.y - DOT_REACH / 2, marginLeft: landmark.side * landmark.x - DOT_REACH / 2 },
              ]}
            />
          )}
          <Label landmark={landmark} answers={answers} onPress={onPress} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { width: '100%', maxWidth: 310, alignSelf: 'center' },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  left: { left: 0 },
  middle: { left: '50%', marginLeft: -LABEL_WIDTH / 2, borderWidth: 2, borderColor: colors.white },
  right: { right: 0 },
  name: { fontSize: 12, lineHeight: 16 },
  dot: { position: 'absolute', left: '50%', width: DOT_REACH, height: DOT_REACH },
});
