import { useState, type ReactNode } from 'react';
import type { Point } from '@domain/dealers/geography';
import { roundTo } from '@domain/numbers';
import { DealerMap } from './DealerMap';

type Props = { position: Point | null; onChange: (position: Point) => void; height?: number };

/** A map whose one pin moves to wherever it is pressed. */
export function PositionMap({ position, onChange, height = 320 }: Props): ReactNode {
  const [pressed, setPressed] = useState<{ at: Point; frame: Point[] }>();
  const pinned = position ? [position] : [];
  // A typed position is brought into view, but the map must not jump from under a press.
  const frame =
    pressed && pressed.at.lat === position?.lat && pressed.at.lng === position.lng ? pressed.frame : pinned;

  function place({ lat, lng }: Point): void {
    const at = { lat: roundTo(lat, 4), lng: roundTo(lng, 4) };
    setPressed({ at, frame });
    onChange(at);
  }

  const pins = pinned.map((point) => ({ ...point, id: 'position', name: '' }));
  return <DealerMap still height={height} pins={pins} frame={frame} onPlace={place} />;
}
