import { base, Faker, fr } from '@faker-js/faker';

/** A French Faker that repeats the same values for the same `seed`. */
export function createRandom(seed) {
  const random = new Faker({ locale: [fr, base] });
  random.seed(seed);
  return random;
}
