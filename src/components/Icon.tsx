import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';
import { colors } from '@/styles';
import glyphMap from '../../assets/fonts/icons.json';
import fontAsset from '../../assets/fonts/icons.ttf';

/** To use another Material Design icon, write its name in the source and run `npm run icons`. */
export type IconName = keyof typeof glyphMap;

const IconSet = createIconSet(glyphMap, 'PlumblineIcons', fontAsset);

export const iconFont = IconSet.font;

type Props = { name: IconName; size?: number; color?: string };

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = colors.quiet }: Props): ReactNode {
  return <IconSet name={name} size={size} color={color} aria-hidden />;
}
