import type { LatLngTuple } from 'leaflet';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';

type Countries = Parameters<typeof feature>[0];

/** The atlas jumps from 180 to -180 inside a ring, which a flat map would draw across the world. */
function unbroken(ring: number[][], shift: number): LatLngTuple[] {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [lat, previous + shift];
  });
}

/** Coasts and borders, with a copy of the world on each side for views across the antimeridian. */
export function outlines(): LatLngTuple[][] {
  const world = atlas as unknown as Countries;
  const countries = Object.values(world.objects).slice(0, 1);
  const rings = countries
    .map((object) => feature(world, object))
    .flatMap((found) => ('features' in found ? found.features : [found]))
    .flatMap(({ geometry }) => {
      if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
      return geometry.type === 'Polygon' ? geometry.coordinates : [];
    });
  return [-360, 0, 360].flatMap((shift) => rings.map((ring) => unbroken(ring, shift)));
}
