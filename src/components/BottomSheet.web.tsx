import { Fragment, type ReactNode } from 'react';
import { Overlay, type OverlayProps } from './Overlay';

/** The phones' sheet would add its whole animation library to the web download. */
export function BottomSheet(props: OverlayProps): ReactNode {
  return <Overlay docked {...props} />;
}

/** A modal renders into the document body, so the web needs no portal host. */
export const SheetHost = Fragment;
