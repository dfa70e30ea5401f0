import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MOST, type Block, type CourseEdit } from '@domain/learning/course';
import { keysOf } from '@domain/terms';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { MarkupField } from '@/components/form/MarkupField';
import { TextField } from '@/components/form/TextField';
import { CheckField } from '@/components/form/ToggleField';
import type { Form } from '@/components/form/use-zod-form';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { RowsField } from '@/features/admin/components/RowsField';
import { UploadField } from '@/features/admin/components/UploadField';
import { VideoField } from './VideoField';

const blankAnswer = (correct = false) => ({ text: '', correct, feedback: '' });

const KINDS: Record<Block['kind'], { icon: IconName; blank: Block }> = {
  text: { icon: 'text', blank: { kind: 'text', text: '' } },
  picture: { icon: 'image-outline', blank: { kind: 'picture', url: '', caption: '' } },
  video: { icon: 'play-box-outline', blank: { kind: 'video', url: '', caption: '' } },
  question: {
    icon: 'head-question-outline',
    blank: { kind: 'question', prompt: '', answers: [blankAnswer(true), blankAnswer()] },
  },
};

type Props = { form: Form<CourseEdit>; name: `lessons.${number}.blocks.${number}` };

export function BlockFields({ form: { control, setValue }, name }: Props): ReactNode {
  const { t } = useTranslation('learning');
  const { field, fieldState } = useController({ control, name: `${name}.kind` });
  const kind: Block['kind'] | undefined = field.value;

  if (!kind) {
    return (
      <Field label={t('admin.holds')} error={fieldState.error?.message}>
        <Row wrap gap="sm">
          {keysOf(KINDS).map((choice) => (
            <Chip
              key={choice}
              icon={KINDS[choice].icon}
              label={t(`admin.parts.${choice}`)}
              onPress={() => setValue(name, structuredClone(KINDS[choice].blank))}
            />
          ))}
        </Row>
      </Field>
    );
  }

  const label = t(`admin.parts.${kind}`);
  if (kind === 'text') return <MarkupField control={control} name={`${name}.text`} label={label} />;

  if (kind === 'question') {
    return (
      <>
        <TextField control={control} name={`${name}.prompt`} label={label} />
        <RowsField
          control={control}
          name={`${name}.answers`}
          rowName={(number) => t('admin.answerNumber', { number })}
          addLabel={t('admin.addAnswer')}
          blank={blankAnswer}
          most={MOST.answers}
        >
          {(place) => (
            <>
              <TextField control={control} name={`${name}.answers.${place}.text`} label={t('admin.answer')} />
              <TextField
                optional
                control={control}
                name={`${name}.answers.${place}.feedback`}
                label={t('admin.feedback')}
              />
              <CheckField
                control={control}
                name={`${name}.answers.${place}.correct`}
                label={t('admin.correct')}
              />
            </>
          )}
        </RowsField>
      </>
    );
  }

  return (
    <>
      {kind === 'picture' ? (
        <UploadField kind="picture" control={control} name={`${name}.url`} label={label} />
      ) : (
        <VideoField control={control} name={`${name}.url`} label={label} />
      )}
      <TextField multiline control={control} name={`${name}.caption`} label={t(`admin.captions.${kind}`)} />
    </>
  );
}
