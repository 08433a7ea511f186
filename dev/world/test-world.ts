import { afterAll, beforeAll } from 'vitest';
import { startWorld, type World, type WorldOptions } from './world';

/** A world for one test file. Its fields are there once the tests run. */
export function testWorld(options?: WorldOptions): World {
  const world = {} as World;
  beforeAll(async () => {
    Object.assign(world, await startWorld(options));
  });
  afterAll(() => world.stop?.());
  return world;
}
