import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export const createRandom = (seed) => {
  const generator = xoroshiro128plus(seed);
  // Without the jump, consecutive seeds begin with nearly equal values.
  generator.jump();
  const drawUniform = (min, max) => min + (max - min) * uniformFloat64(generator);
  const drawInteger = (min, max) => Math.floor(drawUniform(min, max + 1));
  return {
    drawUniform,
    drawInteger,
    drawBoolean: (probability) => drawUniform(0, 1) < probability,
    drawItem: (items) => items[drawInteger(0, items.length - 1)],
  };
};
