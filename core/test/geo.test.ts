import {
  centreOf,
  distanceM,
  EARTH_RADIUS_M,
  isSameSite,
  wrapLongitude,
} from '@pickup/core/rules/geo';
import { expect, test } from 'vitest';

const northOf = (metres: number) => ({
  lat: 40 + ((metres / EARTH_RADIUS_M) * 180) / Math.PI,
  lng: 5,
});

test('distance follows the great circle', () => {
  const [london, newYork] = [
    { lat: 51.5074, lng: -0.1278 },
    { lat: 40.7128, lng: -74.006 },
  ];
  expect(Math.round(distanceM(london, newYork) / 1000)).toBe(5570);
  expect(distanceM({ lat: -16.8, lng: 179.9999 }, { lat: -16.8, lng: -179.9999 })).toBeCloseTo(
    21.3,
    1,
  );
  expect(distanceM({ lat: 90, lng: 0 }, { lat: 90, lng: 120 })).toBeCloseTo(0);
  expect(distanceM({ lat: 0, lng: 0 }, { lat: 0, lng: 180 })).toBeCloseTo(Math.PI * EARTH_RADIUS_M);
});

test('a site reaches to 50 m inclusive', () => {
  expect(isSameSite(northOf(0), northOf(50))).toBe(true);
  expect(isSameSite(northOf(0), northOf(50.01))).toBe(false);
});

test('longitudes wrap at the antimeridian', () => {
  expect([181, -181, 180, 12.5].map(wrapLongitude)).toEqual([-179, 179, -180, 12.5]);
  expect(centreOf({ south: 0, north: 10, west: 170, east: -160 })).toEqual({ lat: 5, lng: -175 });
});
