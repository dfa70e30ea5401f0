import type { AssessmentFields } from '@domain/assessments/record';
import { settleAssessment } from '@domain/assessments/settle';
import type { Day } from '@domain/dates';
import { ReadableError } from '@/lib/api-error';
import { newId } from '@/lib/ids';
import { useRecordWriter, type Local } from '@/lib/sync';

export type Unscored = Omit<AssessmentFields, 'score' | 'band'>;

/** Scores it as the server will, or fails with the reason that the server would give. */
export function scored(assessment: Unscored, client?: { dob: Day } | null): AssessmentFields {
  const settled = settleAssessment({ ...assessment, score: null, band: '' }, { client, now: new Date() });
  if ('fields' in settled) throw new ReadableError(Object.values(settled.fields)[0]);
  return settled.body;
}

type SaveAssessment = (
  id: string,
  body: AssessmentFields,
  basedOn?: Local<'assessments'>,
) => Promise<Local<'assessments'>>;

/** A client's completed BMI also records its height and weight as a measurement. */
export function useSaveAssessment(): SaveAssessment {
  const { save } = useRecordWriter();
  return async (id, body, basedOn) => {
    const stored = await save('assessments', id, body, basedOn);
    const { type, clientId, completedAt: takenAt, answers } = body;
    if (type === 'bmi' && clientId && takenAt)
      await save('measurements', newId(), {
        clientId,
        takenAt,
        heightCm: Number(answers.height_cm),
        weightKg: Number(answers.weight_kg),
      });
    return stored;
  };
}
