import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { MARK_PATH } from '@domain/brand';
import { Tile } from '@/components/IconTile';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors } from '@/styles';

export function Mark({ size = 40 }: { size?: number }): ReactNode {
  return (
    <Tile size={size}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
        <Path d={MARK_PATH} fill={colors.white} />
      </Svg>
    </Tile>
  );
}

export function Logo({ color }: { color?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Mark />
      <Text variant="section" color={color}>
        {t('appName')}
      </Text>
    </Row>
  );
}
