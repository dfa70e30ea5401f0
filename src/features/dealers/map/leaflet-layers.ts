import type { Position } from 'geojson';
import * as L from 'leaflet';
import { eastward, type Point } from '@domain/dealers/geography';
import { i18n } from '@/i18n';
import { colors, fonts, shadows } from '@/styles';
import { ATLAS, BORDERS_UNTIL_ZOOM } from './atlas';
import type { Spot } from './clusters';
import type { Label } from './labels';
import { MAP_COLORS, ORIGIN_DOT, PIN_PATH } from './map-props';

export const toLatLng = ({ lat, lng }: Point): L.LatLngTuple => [lat, eastward(lng)];

const swapped = (lines: Position[][]): L.LatLng[][] => L.GeoJSON.coordsToLatLngs(lines, 1);

export function drawAtlas(map: L.Map): void {
  const plain = {
    interactive: false,
    fillOpacity: 1,
    smoothFactor: 0.4,
    renderer: L.canvas({ padding: 0.5 }),
  };
  L.polygon(swapped(ATLAS.land), {
    ...plain,
    color: MAP_COLORS.coast,
    weight: 1.2,
    fillColor: MAP_COLORS.land,
  }).addTo(map);
  L.polygon(swapped(ATLAS.urban), { ...plain, stroke: false, fillColor: MAP_COLORS.urban }).addTo(map);
  const borders = L.polyline(swapped(ATLAS.borders), {
    ...plain,
    color: MAP_COLORS.border,
    weight: 1,
    dashArray: '4 4',
  }).addTo(map);
  map.on('zoomend', () => (map.getZoom() < BORDERS_UNTIL_ZOOM ? borders.addTo(map) : borders.remove()));
}

/** Names go in as text, so that nothing in one is ever read as markup. */
function element(style: Partial<CSSStyleDeclaration>, text = ''): HTMLElement {
  const made = Object.assign(document.createElement('div'), { textContent: text, ariaHidden: 'true' });
  Object.assign(made.style, { position: 'absolute', left: '50%', top: '50%', translate: '-50% -50%' }, style);
  return made;
}

function decoration(point: Point, html: HTMLElement): L.Marker {
  const icon = L.divIcon({ html, className: '', iconSize: [0, 0] });
  return L.marker(toLatLng(point), { icon, pane: 'shadowPane', interactive: false, keyboard: false });
}

export function labelMarker({ name, drop, look, ...point }: Label): L.Marker {
  const halo = { webkitTextStroke: `3px ${MAP_COLORS.urban}`, paintOrder: 'stroke' };
  const font = `${look.fontSize}px ${look.fontFamily}`;
  return decoration(
    point,
    element({ ...halo, font, color: look.color, top: `${drop}px`, whiteSpace: 'nowrap' }, name),
  );
}

export const originMarker = (origin: Point): L.Marker =>
  decoration(origin, element({ ...ORIGIN_DOT, width: '12px', height: '12px', borderRadius: '50%' }));

function pinIcon(selected: boolean): L.DivIcon {
  const size = selected ? 56 : 44;
  const html = `<svg aria-hidden="true" viewBox="0 0 44 44" style="filter: drop-shadow(0 2px 2px ${colors.scrim})">
    <path d="${PIN_PATH}" fill="${selected ? colors.ink : colors.teal}" stroke="${colors.white}" stroke-width="2"/>
    <circle cx="22" cy="20" r="4.5" fill="${colors.white}"/></svg>`;
  return L.divIcon({ html, className: '', iconSize: [size, size], iconAnchor: [size / 2, size] });
}

function clusterIcon(count: number): L.DivIcon {
  const disc = {
    width: '30px',
    borderRadius: '50%',
    background: colors.teal,
    color: colors.white,
    textAlign: 'center',
  };
  const boxShadow = `0 0 0 2px ${colors.white}, 0 0 0 6px ${colors.teal}33, ${shadows.floating}`;
  const html = element({ ...disc, boxShadow, font: `13px/30px ${fonts.heavy}` }, String(count));
  return L.divIcon({ html, className: '', iconSize: [44, 44] });
}

export function spotMarker(spot: Spot, selected: boolean, onPress?: () => void): L.Marker {
  const marker = L.marker(toLatLng(spot), {
    icon: 'pin' in spot ? pinIcon(selected) : clusterIcon(spot.count),
    title: 'pin' in spot ? spot.pin.name : i18n.t('dealers:map.cluster', { count: spot.count }),
    zIndexOffset: selected ? 1000 : 0,
    interactive: Boolean(onPress),
    keyboard: Boolean(onPress),
  });
  if (!onPress) return marker;
  return marker.on({
    add: () => 'pin' in spot && marker.getElement()?.setAttribute('aria-pressed', String(selected)),
    click: onPress,
    keydown({ originalEvent }) {
      if (!['Enter', ' '].includes(originalEvent.key)) return;
      originalEvent.preventDefault();
      onPress();
    },
  });
}
