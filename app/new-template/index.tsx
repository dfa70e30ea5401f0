import type { ReactNode } from 'react';
import { Builder } from '@/features/templates/components/Builder';
import { useTemplates } from '@/features/templates/templates.api';
import type { ScreenProps } from '@/lib/routes';

export default function NewTemplate({ route }: ScreenProps<'NewTemplate'>): ReactNode {
  const copying = useTemplates().find(({ id }) => id === route.params?.from);
  return <Builder key={copying?.id} copying={copying} />;
}
