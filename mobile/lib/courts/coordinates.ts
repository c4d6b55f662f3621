import { near } from '@pickup/core/api/places';
import type { Point } from '@pickup/core/rules/geo';

export function coordinatesText({ lat, lng }: Point): string {
  return `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
}

/** Reads a latitude and a longitude as map apps copy them: "40.7311, -74.0007". */
export function readCoordinates(text: string | undefined): Point | undefined {
  return near.safeParse(text).data;
}
