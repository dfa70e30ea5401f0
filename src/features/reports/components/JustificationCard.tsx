import { useDeferredValue, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { goToSection, withOutline } from '@domain/reports/justification';
import { OUTLINES, type OutlineKey, type SectionKey } from '@domain/reports/outlines';
import type { Snapshot } from '@domain/reports/snapshot';
import { keysOf } from '@domain/terms';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { MarkupField, type MarkupEditor } from '@/components/form/MarkupField';
import { Row } from '@/components/Stack';
import { useSize } from '@/lib/layout';
import type { DraftForm } from '../draft.vm';
import { SectionList } from './SectionList';

type Props = { form: DraftForm; snapshot: Snapshot; readOnly: boolean };

export function JustificationCard({
  form: { control, getValues, setValue },
  snapshot,
  readOnly,
}: Props): ReactNode {
  const { t } = useTranslation('reports');
  const isPhone = useSize() === 'phone';
  const editor = useRef<MarkupEditor>(null);
  const outline = useWatch({ control, name: 'outline' });
  const justification = useDeferredValue(useWatch({ control, name: 'justification' }));

  function choose(next: OutlineKey): void {
    setValue('outline', next);
    setValue('justification', withOutline(getValues('justification'), next), { shouldValidate: true });
  }

  const goTo = (section: SectionKey): void =>
    editor.current?.apply(goToSection(getValues('justification'), outline ?? 'general', section));

  return (
    <>
      <Card title={t('builder.justification')} gap="lg">
        <Field optional label={t('builder.outline')} hint={t('builder.outlineHint')}>
          <Row wrap gap="sm" role="radiogroup" aria-label={t('builder.outline')}>
            {keysOf(OUTLINES).map((key) => (
              <Chip
                key={key}
                role="radio"
                label={OUTLINES[key].name}
                selected={key === outline}
                onPress={() => choose(key)}
              />
            ))}
          </Row>
        </Field>
        <MarkupField
          control={control}
          name="justification"
          label={t('builder.field')}
          placeholder={t('builder.placeholder')}
          height={isPhone ? 260 : 380}
          readOnly={readOnly}
          editorRef={editor}
        />
      </Card>
      <Card title={t('sections.title')}>
        <SectionList justification={justification} snapshot={snapshot} onGoTo={goTo} />
      </Card>
    </>
  );
}
