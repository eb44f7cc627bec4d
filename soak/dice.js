import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Seeded choices. The seed fixes what is tried; the order in which it lands is the machine's. */
export const createDice = (seed) => {
    const generator = mersenne(seed);
    const roll = () => uniformFloat64(generator);
    return {
        chance: (share) => roll() < share,
        below: (limit) => Math.floor(roll() * limit),
        pick: (items) => items[Math.floor(roll() * items.length)],
    };
};
