export interface Point {
  x: number;
  y: number;
}

export function getDistance(from: Point, to: Point): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns the unit vector from `from` to `to`, or the zero vector if they coincide. */
export function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to) || 1;
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

export function interpolatePoint(
  from: Point,
  to: Point,
  fraction: number,
): Point {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

export function translatePoint(
  point: Point,
  direction: Point,
  distance: number,
): Point {
  return {
    x: point.x + direction.x * distance,
    y: point.y + direction.y * distance,
  };
}

/** Returns the canvas (y down) unit vector at `angleDeg` anticlockwise from the baseline. */
export function getAngleDirection(angleDeg: number): Point {
  const radians = (angleDeg * Math.PI) / 180;
  return { x: Math.cos(radians), y: -Math.sin(radians) };
}

/** Returns the arc length from the first point to each point. */
export function getArcLengths(points: readonly Point[]): number[] {
  let length = 0;
  return points.map((point, index) => {
    if (index > 0) length += getDistance(points[index - 1], point);
    return length;
  });
}

export function getLength(points: readonly Point[]): number {
  let length = 0;
  for (let index = 1; index < points.length; index++) {
    length += getDistance(points[index - 1], points[index]);
  }
  return length;
}
