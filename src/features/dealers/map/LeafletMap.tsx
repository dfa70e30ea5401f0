import 'leaflet/dist/leaflet.css';
import * as L from 'leaflet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { clusterPins, type Spot } from './clusters';
import { placeLabels } from './labels';
import { drawAtlas, labelMarker, originMarker, spotMarker, toLatLng } from './leaflet-layers';
import { boundsOf, MAP_COLORS, ZOOMS, type MapProps } from './map-props';
import { MapControls } from './MapControls';

const CANVAS = { position: 'absolute', inset: 0, zIndex: 0, background: MAP_COLORS.sea } as const;
/** Room for a pin above its point, the zoom buttons and the credit. */
const FRAMING: L.FitBoundsOptions = {
  paddingTopLeft: [24, 52],
  paddingBottomRight: [60, 28],
  maxZoom: ZOOMS.framed,
};

/** The browser's map. It draws bundled shapes and names, and asks no tile server for anything. */
export function LeafletMap({
  pins,
  frame,
  origin,
  selectedId,
  onSelect,
  onPlace,
  still = false,
}: MapProps): ReactNode {
  const { t } = useTranslation('dealers');
  const canvas = useRef<HTMLDivElement>(null);
  const drawn = useRef<{ map: L.Map; marks: L.LayerGroup }>(null);
  const spotsIn = clusterPins(pins, selectedId);
  const { north, south, west, east } = boundsOf(frame);

  function redraw(): void {
    if (!drawn.current) return;
    const { map, marks } = drawn.current;
    const view = map.getBounds();
    const zoom = map.getZoom();
    const spots = spotsIn(
      { west: view.getWest(), south: view.getSouth(), east: view.getEast(), north: view.getNorth() },
      zoom,
    );
    const { x: width, y: height } = map.getSize();
    const labels = placeLabels(
      { zoom, width, height, toScreen: (point) => map.latLngToContainerPoint(toLatLng(point)) },
      spots,
      origin,
    );
    const press = (spot: Spot): unknown =>
      'pin' in spot ? onSelect?.(spot.pin.id) : map.setView(spot, spot.opensAt + 1);

    // The pin that has the keyboard's focus is about to be replaced.
    if (map.getContainer().contains(document.activeElement))
      map.getContainer().focus({ preventScroll: true });
    marks.clearLayers();
    for (const label of labels) marks.addLayer(labelMarker(label));
    if (origin) marks.addLayer(originMarker(origin));
    for (const spot of spots)
      marks.addLayer(spotMarker(spot, spot.key === selectedId, onSelect && (() => press(spot))));
  }
  const onChanged = useEffectEvent(redraw);
  const onPressed = useEffectEvent(({ latlng }: L.LeafletMouseEvent) => onPlace?.(latlng.wrap()));

  useEffect(() => {
    if (!canvas.current) return undefined;
    const map = L.map(canvas.current, {
      minZoom: ZOOMS.least,
      maxZoom: ZOOMS.most,
      zoomSnap: 0.25,
      maxBounds: L.latLngBounds([-70, 70], [35, 220]),
      // Leaflet finishes a zoom animation on a timer, which throws if the screen has been left by then.
      zoomAnimation: false,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      scrollWheelZoom: !still,
      dragging: !(still && L.Browser.mobile),
    });
    // Shapes can be added only once there is a view.
    drawAtlas(map.fitWorld());
    drawn.current = { map, marks: L.layerGroup().addTo(map) };
    map.on({ moveend: () => onChanged(), click: (event) => onPressed(event) });
    const resizing = new ResizeObserver(() => map.invalidateSize());
    resizing.observe(canvas.current);
    return () => {
      resizing.disconnect();
      drawn.current = null;
      map.remove();
    };
  }, [still]);

  useEffect(() => {
    drawn.current?.map.fitBounds(L.latLngBounds([south, west], [north, east]).pad(0.08), FRAMING);
  }, [north, south, west, east, still]);

  useEffect(() => onChanged(), [pins, origin, selectedId]);

  return (
    <>
      <div ref={canvas} role="group" aria-label={t('map.label')} style={CANVAS} />
      <MapControls onZoom={(step) => drawn.current?.map.zoomIn(step)} />
    </>
  );
}
