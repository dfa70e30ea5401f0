import type { SkinState } from '@domain/assessments/instruments/skin-sites';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/styles';

const LOOKS = {
  unchecked: { tone: 'neutral', icon: 'circle-outline' },
  normal: { tone: 'good', icon: 'check' },
  vulnerable: { tone: 'caution', icon: 'alert-outline' },
  injury: { tone: 'severe', icon: 'alert-octagon-outline' },
} as const;

/** Each state has a shape as well as a colour. */
export const skinLook = (state: SkinState | undefined): { tone: Tone; icon: IconName } =>
  LOOKS[state ?? 'unchecked'];
