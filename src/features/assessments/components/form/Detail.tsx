import type { ReactNode } from 'react';
import { applies } from '@domain/assessments/answers';
import type { Item } from '@domain/assessments/instrument';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { Row } from '@/components/Stack';
import { useWorksheet, useWorksheetState } from '../../worksheet.store';
import { TypedAnswer } from './TypedAnswer';

/** A field that earns no points, shown while it applies. Pressing a chosen chip clears it. */
export function Detail({ field }: { field: Item }): ReactNode {
  const worksheet = useWorksheet();
  const shown = useWorksheetState(({ entries }) => applies(field, entries.answers));
  const answer = useWorksheetState(({ entries }) => entries.answers[field.key]);
  if (!shown) return null;
  return (
    <Field label={field.label} optional>
      {'options' in field ? (
        <Row wrap gap="sm" role={field.kind === 'one' ? 'radiogroup' : 'group'} aria-label={field.label}>
          {field.options.map(({ key, label }) => (
            <Chip
              key={key}
              role={field.kind === 'one' ? 'radio' : 'checkbox'}
              label={label}
              selected={key === answer}
              onPress={() => worksheet.answer({ [field.key]: key === answer ? undefined : key })}
            />
          ))}
        </Row>
      ) : (
        <TypedAnswer short item={field} />
      )}
    </Field>
  );
}
