import type { ReactNode } from 'react';
import { ReportList } from '@/features/reports/components/ReportList';
import type { ScreenProps } from '@/lib/routes';
import { REPORTS_SHOWN } from '@/lib/routes/reports';

export default function Reports({ route, navigation }: ScreenProps<'Reports'>): ReactNode {
  const show = REPORTS_SHOWN.find((known) => known === route.params?.show) ?? 'all';
  return <ReportList show={show} onShow={(next) => navigation.setParams({ show: next })} />;
}
