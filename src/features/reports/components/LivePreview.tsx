import { useDeferredValue, useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { ReportBody } from '@domain/records/report';
import type { Snapshot } from '@domain/reports/snapshot';
import type { Report } from '../report-list.vm';
import { ReportPreview } from './ReportPreview';

type Props = { report: Report; control: Control<ReportBody>; snapshot: Snapshot };

/** Follows the typing without ever holding it up. */
export function LivePreview({ report, control, snapshot }: Props): ReactNode {
  const values = useDeferredValue(
    useWatch({ control, name: ['title', 'outline', 'justification', 'assessmentIds', 'productIds'] }),
  );
  const [title, outline, justification] = values;
  // Pictures and trials that load after the draft opens must not scroll the preview.
  const [initialValues] = useState(values);
  const isEdited = JSON.stringify(values) !== JSON.stringify(initialValues);
  return (
    <ReportPreview
      report={{ ...report, title, outline, justification }}
      snapshot={snapshot}
      scrollToChanges={isEdited}
    />
  );
}
