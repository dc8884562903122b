import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a seeded source of random values. */
export const createRandom = (seed) => {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start with similar values until the state is mixed.
  generator.jump();
  const drawUniform = (min = 0, max = 1) => min + (max - min) * uniformFloat32(generator);
  return {
    drawUniform,
    drawInteger: (min, max) => Math.floor(drawUniform(min, max + 1)),
    drawBoolean: (probability) => drawUniform() < probability,
    drawItem: (items) => items[Math.floor(drawUniform(0, items.length))],
    /** Triangular: most values are near `centre`, and none is further than `spread`. */
    drawNear: (centre, spread) => centre + spread * (drawUniform() - drawUniform()),
  };
};
