import type { ReactNode } from 'react';
import type { Space } from '@/styles';

export type GridProps = {
  /** The narrowest that a column may be. As many as fit are used, up to `most`. */
  min: number;
  most?: number;
  gap?: Space;
  /** Cells in a row are equally tall unless this is set. */
  ragged?: boolean;
  children: ReactNode;
};
