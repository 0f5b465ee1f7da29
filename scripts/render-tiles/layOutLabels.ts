import type { Point } from '../../src/domain/mercator';
import { isVisibleAtZoom, LABEL_STYLES, type LabelStyle } from './mapStyle';
import type { ProjectedShape } from './projectShapes';

interface Anchor extends Point {
  /** In radians, chosen so that the text is never upside down. */
  angle: number;
}

export interface Label extends Anchor {
  text: string;
  width: number;
  style: LabelStyle;
}

export type MeasureText = (text: string, style: LabelStyle) => number;

/** All distances are in points. */
const SAMPLE_SPACING = 4;
const MAX_DEVIATION_FROM_LINE = 3.5;
const MIN_LABEL_GAP = 17;
const MIN_REPEAT_DISTANCE = 260;

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns points along `path`, `SAMPLE_SPACING` apart. */
function samplePath(path: Point[]): Point[] {
  const samples: Point[] = [];
  let offset = 0;
  path.reduce((from, to) => {
    const length = getDistance(from, to);
    for (; offset < length; offset += SAMPLE_SPACING) {
      samples.push(interpolatePoint(from, to, offset / length));
    }
    offset -= length;
    return to;
  });
  return samples;
}

/** Lists the stretches of `path` that are straight for `width` points, from its middle outwards. */
function listLineAnchors(path: Point[], width: number): Anchor[] {
  const samples = samplePath(path);
  const span = Math.ceil(width / SAMPLE_SPACING);
  const middleIndex = (samples.length - span) / 2;
  return samples
    .flatMap((start, index) => {
      const end = samples[index + span];
      if (!end) return [];
      const isStraight = samples
        .slice(index, index + span)
        .every(
          (sample, step) =>
            getDistance(sample, interpolatePoint(start, end, step / span)) <=
            MAX_DEVIATION_FROM_LINE,
        );
      const angle = Math.atan((end.y - start.y) / (end.x - start.x));
      const rank = Math.abs(index - middleIndex);
      return isStraight ? [{ ...interpolatePoint(start, end, 0.5), angle, rank }] : [];
    })
    .sort((first, second) => first.rank - second.rank);
}

function listAnchors({ source, paths, extent }: ProjectedShape, width: number): Anchor[] {
  if (source.kind === 'line') return paths.flatMap(path => listLineAnchors(path, width));
  const { x, y } = interpolatePoint(extent.min, extent.max, 0.5);
  return [0, -MIN_LABEL_GAP, MIN_LABEL_GAP].map(offset => ({ x, y: y + offset, angle: 0 }));
}

function sampleBaseline({ x, y, angle, width }: Label): Point[] {
  const halfX = (Math.cos(angle) * width) / 2;
  const halfY = (Math.sin(angle) * width) / 2;
  return samplePath([
    { x: x - halfX, y: y - halfY },
    { x: x + halfX, y: y + halfY },
  ]);
}

function hasConflict(first: Label, second: Label): boolean {
  const distance = getDistance(first, second);
  if (first.text === second.text && distance < MIN_REPEAT_DISTANCE) return true;
  if (distance > (first.width + second.width) / 2 + MIN_LABEL_GAP) return false;
  const secondBaseline = sampleBaseline(second);
  return sampleBaseline(first).some(point =>
    secondBaseline.some(other => getDistance(point, other) < MIN_LABEL_GAP),
  );
}

/** Places the labels of a whole zoom level at once, so that they continue across tile edges. */
export function layOutLabels(
  shapes: ProjectedShape[],
  zoom: number,
  measureText: MeasureText,
): Label[] {
  const labels: Label[] = [];
  for (const style of LABEL_STYLES.filter(candidate => isVisibleAtZoom(candidate, zoom))) {
    for (const shape of shapes) {
      const text = shape.source.tags.name;
      if (!text || !style.matches(shape.source)) continue;
      const width = measureText(text, style);
      for (const anchor of listAnchors(shape, width)) {
        const label = { ...anchor, text, width, style };
        if (!labels.some(other => hasConflict(label, other))) labels.push(label);
      }
    }
  }
  return labels;
}
