import { afterAll, afterEach, beforeAll } from 'vitest';
import { World } from './world';

/** One server for the tests of a file. Each test makes its own community in it. */
export function useWorld(options?: ConstructorParameters<typeof World>[0]) {
  const world = new World(options);
  beforeAll(() => world.start().then(() => {}));
  afterEach(() => world.faults({}));
  afterAll(() => world.stop());
  return world;
}
