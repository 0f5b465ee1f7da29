import { getEnclosingBounds, type Coordinates } from '../../src/domain/geography';
import {
  getWorldSize,
  projectCoordinates,
  type Extent,
  type Point,
} from '../../src/domain/mercator';
import type { Shape } from './parseGeoJson';

/** A shape in points from the world's north-west corner, at one zoom level. */
export interface ProjectedShape {
  source: Shape;
  paths: Point[][];
  extent: Extent;
}

export function projectShapes(shapes: Shape[], zoom: number): ProjectedShape[] {
  const worldSize = getWorldSize(zoom);
  const projectPosition = (position: Coordinates): Point => {
    const { x, y } = projectCoordinates(position);
    return { x: x * worldSize, y: y * worldSize };
  };
  return shapes.map(source => {
    const { south, west, north, east } = getEnclosingBounds(source.paths.flat());
    return {
      source,
      paths: source.paths.map(path => path.map(projectPosition)),
      extent: {
        min: projectPosition({ lat: north, lng: west }),
        max: projectPosition({ lat: south, lng: east }),
      },
    };
  });
}
