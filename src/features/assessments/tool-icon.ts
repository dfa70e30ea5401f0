import type { Tool } from '@domain/assessments/instrument';
import type { Template } from '@domain/assessments/template';
import type { IconName } from '@/components/Icon';

const ICONS: Record<Tool | Template['area'], IconName> = {
  bmi: 'scale-bathroom',
  fim: 'walk',
  waterlow: 'layers-triple-outline',
  braden: 'bed-outline',
  purpose_t: 'human',
  custom: 'format-list-checks',
  seating: 'seat-recline-normal',
  mobility: 'wheelchair-accessibility',
  pressure: 'shield-check-outline',
};

/** A custom assessment takes the icon of its template's area. */
export const toolIcon = (type: Tool, template?: Pick<Template, 'area'> | null): IconName =>
  ICONS[template?.area ?? type];
