/** Returns a seeded generator of integers from 0 to `maximum`. */
export function createRandom(seed) {
  let state = seed;
  return function getRandomInteger(maximum) {
    state = (state * 48271) % 2147483647;
    return Math.floor((state / 2147483647) * (maximum + 1));
  };
}
