import { afterAll, beforeAll } from 'vitest';
import { World } from './world';

/** One server for a whole test file. Tests stay apart by making their own players. */
export function useWorld(settings?: () => Record<string, string>): World {
  let world: World;
  beforeAll(async () => {
    world = await World.start(settings?.());
  });
  afterAll(() => world.stop());
  return new Proxy({} as World, {
    get: (_, key) => Reflect.get(world, key),
    set: (_, key, value) => Reflect.set(world, key, value),
  });
}
