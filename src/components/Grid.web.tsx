import type { ReactNode } from 'react';
import { space } from '@/styles';
import type { GridProps } from './grid-props';

/** CSS grid needs no measuring pass, so the first paint is already right. */
export function Grid({ min, most = 12, gap = 'md', ragged, children }: GridProps): ReactNode {
  const narrowest = `min(100%, max(${min}px, (100% - ${space[gap] * (most - 1) + 1}px) / ${most}))`;
  const gridTemplateColumns = `repeat(auto-fill, minmax(${narrowest}, 1fr))`;
  return (
    <div
      style={{
        display: 'grid',
        gap: space[gap],
        gridTemplateColumns,
        alignItems: ragged ? 'start' : 'stretch',
      }}
    >
      {children}
    </div>
  );
}
