import type { ReactNode } from 'react';
import { Text } from '@/components/Text';

export function Cell({ strong, children }: { strong?: boolean; children: ReactNode }): ReactNode {
  if (typeof children !== 'string' && typeof children !== 'number') return children;
  return (
    <Text strong={strong} numberOfLines={3}>
      {children}
    </Text>
  );
}
