import type { ReactNode } from 'react';
import { StartReport } from '@/features/reports/components/StartReport';
import type { ScreenProps } from '@/lib/routes';

export default function NewReport({ route }: ScreenProps<'NewReport'>): ReactNode {
  return <StartReport key={JSON.stringify(route.params)} from={route.params ?? {}} />;
}
