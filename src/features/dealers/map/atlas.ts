import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { eastward } from '@domain/dealers/geography';
import shapes from '../../../../assets/geo/shapes.json';

const topology = shapes as unknown as Topology<Record<'land' | 'urban' | 'borders', GeometryCollection>>;

function linesOf(layer: GeometryCollection): Position[][] {
  return feature(topology, layer).features.flatMap(({ geometry }) => {
    const shape = geometry as MultiPolygon | MultiLineString;
    const lines = shape.type === 'MultiPolygon' ? shape.coordinates.flat() : shape.coordinates;
    return lines.map((line) => line.map(([lng = 0, lat = 0]) => [eastward(lng), lat]));
  });
}

/** Runs of longitude and latitude. Areas are filled even-odd, so a ring inside another is a hole. */
export const ATLAS = {
  land: linesOf(topology.objects.land),
  urban: linesOf(topology.objects.urban),
  borders: linesOf(topology.objects.borders),
};

/** The borders are sketches, too rough to say which side a town is on. */
export const BORDERS_UNTIL_ZOOM = 8;
