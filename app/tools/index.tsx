import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS } from '@domain/assessments/instrument';
import { keysOf } from '@domain/terms';
import { Grid } from '@/components/Grid';
import { Page } from '@/components/Page';
import { StartSheets } from '@/features/assessments/components/StartSheets';
import { ToolCard } from '@/features/assessments/components/ToolCard';
import { useStart } from '@/features/assessments/start.vm';
import { TemplateList } from '@/features/templates/components/TemplateList';

export default function Tools(): ReactNode {
  const { t } = useTranslation('assessments');
  const { start, choose, cancel } = useStart();
  return (
    <Page title={t('tools.title')} subtitle={t('tools.subtitle')}>
      <Grid min={300} most={3}>
        {keysOf(TOOLS).map((tool) => (
          <ToolCard key={tool} tool={tool} onStart={choose} />
        ))}
      </Grid>
      <TemplateList onStart={choose} />
      {start && <StartSheets start={start} choose={choose} cancel={cancel} />}
    </Page>
  );
}
