import type { Coordinates } from './geography';
import { getWorldSize, projectCoordinates, type Point } from './mercator';

interface Positioned {
  position: Coordinates;
}

/** Pins that are drawn as one marker, at the position of the first. */
export type PinCluster<Pin> = [Pin, ...Pin[]];

/** Groups `pins` so that no two square markers of `markerSize` points overlap at level `zoom`. */
export function clusterPins<Pin extends Positioned>(
  pins: readonly Pin[],
  zoom: number,
  markerSize: number,
): PinCluster<Pin>[] {
  const minDistance = markerSize / getWorldSize(zoom);
  const clusters: { anchor: Point; members: PinCluster<Pin> }[] = [];
  for (const pin of pins) {
    const point = projectCoordinates(pin.position);
    const cluster = clusters.find(
      ({ anchor }) =>
        Math.abs(anchor.x - point.x) < minDistance && Math.abs(anchor.y - point.y) < minDistance,
    );
    if (cluster) {
      cluster.members.push(pin);
    } else {
      clusters.push({ anchor: point, members: [pin] });
    }
  }
  return clusters.map(({ members }) => members);
}

/** Returns the first level above `zoom` that splits `cluster`, or undefined if `maxZoom` does not. */
export function findSplittingZoom(
  cluster: readonly Positioned[],
  zoom: number,
  maxZoom: number,
  markerSize: number,
): number | undefined {
  for (let level = Math.round(zoom) + 1; level <= maxZoom; level++) {
    if (clusterPins(cluster, level, markerSize).length > 1) return level;
  }
  return undefined;
}
