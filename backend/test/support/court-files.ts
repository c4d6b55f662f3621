import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll } from 'vitest';
import { scratchFolder } from './template';

/** Gives a function that saves text, bytes or JSON as a scratch file and returns its path. */
export function useFiles() {
  const folder = scratchFolder();
  let serial = 0;
  afterAll(() => rmSync(folder, { recursive: true }));
  return (content: unknown) => {
    const file = path.join(folder, `courts-${++serial}`);
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    writeFileSync(file, isRaw ? content : JSON.stringify(content, null, 1));
    return file;
  };
}

export const feature = (lat: number, lng: number, properties: object = {}) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties,
});

export const collection = (...features: object[]) => ({ type: 'FeatureCollection', features });
