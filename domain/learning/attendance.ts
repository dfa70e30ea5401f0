const REQUIRED_SHARE = 0.75;

/** How often an open room tells the server that it is still there. */
export const BEAT_MS = 15_000;
// A browser may slow a hidden tab's timers to one a minute.
const LONGEST_GAP_MS = 90_000;
const MOST_VISITS_AT_ONCE = 10;

type Span = [from: number, to: number];

/** One person's time in a room: the spans that count, and the last beat of each visit that is still open. */
export type Presence = { spans: Span[]; beats: { visitId: string; at: number }[] };

export const NO_PRESENCE: Presence = { spans: [], beats: [] };

function withSpan(spans: Span[], [from, to]: Span): Span[] {
  const apart = spans.filter(([start, end]) => end < from || start > to);
  const ends = [from, to, ...spans.filter((span) => !apart.includes(span)).flat()];
  return [...apart, [Math.min(...ends), Math.max(...ends)]];
}

/** Time counts between two beats of the same visit. Visits that overlap, as on a second device, count once. */
export function withBeat({ spans, beats }: Presence, visitId: string, now: Date): Presence {
  const at = now.getTime();
  const open = beats.filter((beat) => at - beat.at <= LONGEST_GAP_MS);
  const previous = open.find((beat) => beat.visitId === visitId);
  return {
    spans: previous && previous.at < at ? withSpan(spans, [previous.at, at]) : spans,
    beats: [...open.filter((beat) => beat !== previous), { visitId, at }].slice(-MOST_VISITS_AT_ONCE),
  };
}

export const secondsPresent = ({ spans }: Presence): number =>
  Math.floor(spans.reduce((total, [from, to]) => total + to - from, 0) / 1000);

export const secondsRequired = (durationMin: number): number => durationMin * 60 * REQUIRED_SHARE;

export const minutesRequired = (durationMin: number): number => Math.ceil(secondsRequired(durationMin) / 60);
