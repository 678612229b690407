/** In centimeters. The figure faces +x, y is the height above the floor, and +z is its near side. */
export type Vector = readonly [x: number, y: number, z: number];

export function addVectors(first: Vector, second: Vector, secondScale = 1): Vector {
  const [x, y, z] = scaleVector(second, secondScale);
  return [first[0] + x, first[1] + y, first[2] + z];
}

export function scaleVector([x, y, z]: Vector, scale: number): Vector {
  return [x * scale, y * scale, z * scale];
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getDistance(start: Vector, end: Vector): number {
  return Math.hypot(...addVectors(end, start, -1));
}

/** Returns the unit vector from `start` to `end`. */
export function getDirection(start: Vector, end: Vector): Vector {
  return scaleVector(addVectors(end, start, -1), 1 / getDistance(start, end));
}

/** Returns the side that a bone's front faces: +x for a bone that points down. */
export function getFrontNormal(start: Vector, end: Vector): Vector {
  const [x, y] = getDirection(start, end);
  return [-y, x, 0];
}

export function interpolateVectors(start: Vector, end: Vector, fraction: number): Vector {
  return addVectors(start, addVectors(end, start, -1), fraction);
}

export function getMidpoint(start: Vector, end: Vector): Vector {
  return interpolateVectors(start, end, 0.5);
}

/** Rotates counterclockwise, as seen from the positive end of `axis`. */
export function rotateVector([x, y, z]: Vector, axis: 'x' | 'y' | 'z', degrees: number): Vector {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  if (axis === 'x') return [x, y * cosine - z * sine, y * sine + z * cosine];
  if (axis === 'y') return [x * cosine + z * sine, y, z * cosine - x * sine];
  return [x * cosine - y * sine, x * sine + y * cosine, z];
}
