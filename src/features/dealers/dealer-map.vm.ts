import { useRef, useState, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { kmBetween, type Point } from '@domain/dealers/geography';
import { closeAtHand, type Located } from '@domain/dealers/locator';
import { i18n } from '@/i18n';
import type { Entry, Locator } from './locator.vm';
import type { MapProps } from './map/map-props';

/** A virtualised list can scroll only to rows that it has drawn, and it always draws this many. */
export const ROWS_AT_HAND = 8;

type Pairing = {
  rows: Entry[];
  list: RefObject<FlatList<Entry> | null>;
  map: MapProps;
  chooseRow: (id: string) => void;
};

function frameOf({ origin, entries, offered }: Locator, framedId: string | undefined): Point[] {
  const framed = offered.filter(({ id }) => id === framedId);
  if (!origin) return framed;
  return [origin, ...(framed.length > 0 ? framed : closeAtHand(entries.map(({ dealer }) => dealer)))];
}

/** Moves a dealer to the top of the list. A heading that it carried passes to the next row. */
function lifted(entries: Entry[], dealer: Located): Entry[] {
  const isIt = (entry?: Entry): boolean => entry?.dealer.id === dealer.id;
  const rest = entries.map((entry, place) =>
    isIt(entries[place - 1]) ? { ...entry, heading: entry.heading ?? entries[place - 1]?.heading } : entry,
  );
  return [{ dealer, heading: i18n.t('dealers:groups.chosen') }, ...rest.filter((entry) => !isIt(entry))];
}

/** Keeps the map and the list on the same dealer. A row moves the map to its pin, and a pin brings up its row. */
export function useMapAndList(
  locator: Locator,
  selectedId: string | undefined,
  select: (id?: string) => void,
): Pairing {
  const { entries, offered, origin } = locator;
  const list = useRef<FlatList<Entry>>(null);
  // The last row that was pressed in this search. A pin leaves it alone, so the map stays where the user put it.
  const search = locator.country + locator.postcode;
  const [pressed, setPressed] = useState({ search, id: selectedId });
  const fromRow = pressed.search === search ? pressed.id : undefined;

  const placeOf = (id?: string): number => entries.findIndex(({ dealer }) => dealer.id === id);
  const place = placeOf(selectedId);
  const dealer = offered.find(({ id }) => id === selectedId);
  const outOfReach = place < 0 || (place >= ROWS_AT_HAND && fromRow !== selectedId);

  function choosePin(id: string): void {
    select(id);
    const index = placeOf(id);
    if (index > 0 && index < ROWS_AT_HAND) list.current?.scrollToIndex({ index, viewOffset: 80 });
    else list.current?.scrollToOffset({ offset: 0 });
  }

  return {
    rows:
      dealer && outOfReach
        ? lifted(entries, { ...dealer, km: origin && kmBetween(origin, dealer) })
        : entries,
    list,
    map: { pins: offered, origin, selectedId, frame: frameOf(locator, fromRow), onSelect: choosePin },
    chooseRow(id) {
      const next = id === selectedId ? undefined : id;
      setPressed({ search, id: next });
      select(next);
    },
  };
}
