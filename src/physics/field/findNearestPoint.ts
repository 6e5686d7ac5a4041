import type { Point } from '../../types/geometry';

/** `items` must not be empty. */
export function findNearestPoint<Item extends Point>(items: readonly Item[], { x, y }: Point): Item {
  let nearestItem = items[0];
  let nearestDistanceSquared = Infinity;
  for (let index = 0; index < items.length; index++) {
    const offsetX = items[index].x - x;
    const offsetY = items[index].y - y;
    const distanceSquared = offsetX * offsetX + offsetY * offsetY;
    if (distanceSquared < nearestDistanceSquared) {
      nearestItem = items[index];
      nearestDistanceSquared = distanceSquared;
    }
  }
  return nearestItem;
}
