import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AREAS } from '@domain/assessments/instruments/custom';
import type { Template } from '@domain/assessments/template';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { toolIcon } from '@/features/assessments/tool-icon';

type Props = { template: Template; subtitle?: string; trailing?: ReactNode; onPress?: () => void };

export function TemplateRow({ template, subtitle, ...row }: Props): ReactNode {
  const { t } = useTranslation('assessments');
  return (
    <ListRow
      {...row}
      title={template.title}
      subtitle={subtitle ?? `${AREAS[template.area]} · ${t('tools.items', { count: template.items.length })}`}
      leading={<IconTile icon={toolIcon('custom', template)} tone="brand" />}
    />
  );
}
