export interface Point {
  x: number;
  y: number;
}

/** The Web Crypto global that react-native-get-random-values installs. */
declare const crypto: { getRandomValues(array: Uint32Array): Uint32Array };

/** `count` unpredictable points, uniformly distributed over the unit disc. */
export function createRandomPoints(count: number): Point[] {
  const values = crypto.getRandomValues(new Uint32Array(2 * count));
  return Array.from({ length: count }, (_, index) => {
    const distance = Math.sqrt(values[2 * index] / 2 ** 32);
    const angle = (2 * Math.PI * values[2 * index + 1]) / 2 ** 32;
    return { x: distance * Math.cos(angle), y: distance * Math.sin(angle) };
  });
}
