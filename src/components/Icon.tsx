import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { colors } from '@/styles';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFont = MaterialCommunityIcons.font;

type Props = { name: IconName; size?: number; color?: string };

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = colors.quiet }: Props): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
