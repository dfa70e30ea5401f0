import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { latestOfEach, openDraft } from '@domain/assessments/history';
import { TOOLS } from '@domain/assessments/instrument';
import { INSTRUMENTS } from '@domain/assessments/instruments';
import { assessmentDay, seriesOf, summarise } from '@domain/assessments/summary';
import { keysOf } from '@domain/terms';
import { IconTile } from '@/components/IconTile';
import { ListRow, Rows } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { ClientPicker } from '@/features/clients/components/ClientPicker';
import { TemplateRow } from '@/features/templates/components/TemplateRow';
import { useTemplates } from '@/features/templates/templates.api';
import { relativeDay, useToday } from '@/lib/clock';
import { useRecords } from '@/lib/sync';
import { nextQuestion, type Starting } from '../start.vm';
import { toolIcon } from '../tool-icon';

/** Asks for whatever is still needed to start: the tool, its template or the client. */
export function StartSheets({ start, choose, cancel }: Required<Starting>): ReactNode {
  const { t } = useTranslation('assessments');
  const today = useToday();
  const templates = useTemplates();
  const { clientId } = start;
  const { data } = useRecords('assessments', { clientId, enabled: Boolean(clientId) });
  const done = (clientId && data) || [];
  const question = nextQuestion(start);

  function standing(series: string): string | undefined {
    const draft = openDraft(done, series);
    const progress = draft && summarise(draft).progress;
    if (progress) return t('tools.resume', progress);
    const last = latestOfEach(done).find((one) => seriesOf(one) === series);
    return last && t('tools.lastDone', { day: relativeDay(assessmentDay(last), today) });
  }

  if (question === 'client')
    return <ClientPicker onChoose={({ id }) => choose({ clientId: id })} onClose={cancel} />;
  return (
    <Sheet title={t(question === 'tool' ? 'tools.newAssessment' : 'tools.chooseTemplate')} onClose={cancel}>
      <Rows>
        {question === 'tool'
          ? keysOf(TOOLS).map((tool) => (
              <ListRow
                key={tool}
                title={TOOLS[tool]}
                subtitle={
                  tool === 'custom' ? t('tools.customPurpose') : (standing(tool) ?? INSTRUMENTS[tool].purpose)
                }
                leading={<IconTile icon={toolIcon(tool)} />}
                onPress={() => choose({ tool })}
              />
            ))
          : templates.map((template) => (
              <TemplateRow
                key={template.id}
                template={template}
                subtitle={standing(seriesOf({ type: 'custom', templateId: template.id }))}
                onPress={() => choose({ templateId: template.id })}
              />
            ))}
      </Rows>
    </Sheet>
  );
}
