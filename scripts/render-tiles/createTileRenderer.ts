import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import path from 'node:path';
import sharp from 'sharp';

import { TILE_SIZE, type Extent, type Point } from '../../src/domain/mercator';
import { layOutLabels, type Label } from './layOutLabels';
import {
  getLineWidth,
  isVisibleAtZoom,
  LABEL_HALO_COLOR,
  LAND_COLOR,
  LAYERS,
  type LabelStyle,
  type Layer,
} from './mapStyle';
import type { Shape } from './parseGeoJson';
import { projectShapes, type ProjectedShape } from './projectShapes';

/** Pixels per point, as on the sharpest phone screens. */
const PIXEL_RATIO = 3;
const IMAGE_SIZE = TILE_SIZE * PIXEL_RATIO;
const MAX_LINE_WIDTH = 20;
const HALO_WIDTH = 3;
const PALETTE_QUALITY = 98;
const FONT_DIRECTORY = path.join(__dirname, '../../src/assets/fonts');
const REGULAR_FONT = 'PlusJakartaSans-Medium';
const BOLD_FONT = 'PlusJakartaSans-Bold';

function registerFonts(): void {
  for (const name of [REGULAR_FONT, BOLD_FONT]) {
    const file = path.join(FONT_DIRECTORY, `${name}.ttf`);
    if (!GlobalFonts.registerFromPath(file, name)) throw new Error(`cannot load the font ${file}`);
  }
}

function getFont({ fontSize, isBold }: LabelStyle): string {
  return `${fontSize}px "${isBold ? BOLD_FONT : REGULAR_FONT}"`;
}

function isNearTile({ min, max }: Extent, origin: Point, margin: number): boolean {
  return (
    max.x >= origin.x - margin &&
    max.y >= origin.y - margin &&
    min.x <= origin.x + TILE_SIZE + margin &&
    min.y <= origin.y + TILE_SIZE + margin
  );
}

/** Subtracts `origin` here: the canvas computes in 32-bit floats, too coarse for world positions. */
function drawShape(context: SKRSContext2D, shape: ProjectedShape, origin: Point): void {
  context.beginPath();
  for (const points of shape.paths) {
    points.forEach(({ x, y }, index) => {
      context[index === 0 ? 'moveTo' : 'lineTo'](x - origin.x, y - origin.y);
    });
  }
  if (shape.source.kind === 'area') context.fill('evenodd');
  else context.stroke();
}

function applyLayerStyle(context: SKRSContext2D, layer: Layer, zoom: number): void {
  context.fillStyle = layer.color;
  context.strokeStyle = layer.color;
  context.lineWidth = getLineWidth(layer, zoom);
  context.setLineDash(layer.dash ?? []);
}

function drawLabel(context: SKRSContext2D, label: Label, origin: Point): void {
  context.save();
  context.translate(label.x - origin.x, label.y - origin.y);
  context.rotate(label.angle);
  context.font = getFont(label.style);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.setLineDash([]);
  context.lineWidth = HALO_WIDTH;
  context.strokeStyle = LABEL_HALO_COLOR;
  context.strokeText(label.text, 0, 0);
  context.fillStyle = label.style.color;
  context.fillText(label.text, 0, 0);
  context.restore();
}

function createContext(): SKRSContext2D {
  const context = createCanvas(IMAGE_SIZE, IMAGE_SIZE).getContext('2d');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.fillStyle = LAND_COLOR;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  return context;
}

function encodePng(context: SKRSContext2D): Promise<Buffer> {
  return sharp(context.canvas.data(), {
    raw: { width: IMAGE_SIZE, height: IMAGE_SIZE, channels: 4 },
  })
    .png({ palette: true, quality: PALETTE_QUALITY, dither: 0, effort: 4, compressionLevel: 9 })
    .toBuffer();
}

/** Returns a function that renders the tile with the indices `x` and `y` of level `zoom` as a PNG. */
export function createTileRenderer(
  shapes: Shape[],
  zoom: number,
): (tile: Point) => Promise<Buffer> {
  registerFonts();
  const projectedShapes = projectShapes(shapes, zoom);
  const layers = LAYERS.filter(layer => isVisibleAtZoom(layer, zoom));
  const measuringContext = createContext();
  const labels = layOutLabels(projectedShapes, zoom, (text, style) => {
    measuringContext.font = getFont(style);
    return measuringContext.measureText(text).width;
  });

  return tile => {
    const origin = { x: tile.x * TILE_SIZE, y: tile.y * TILE_SIZE };
    const nearbyShapes = projectedShapes.filter(({ extent }) =>
      isNearTile(extent, origin, MAX_LINE_WIDTH),
    );
    const context = createContext();
    for (const layer of layers) {
      applyLayerStyle(context, layer, zoom);
      for (const shape of nearbyShapes) {
        if (layer.matches(shape.source)) drawShape(context, shape, origin);
      }
    }
    for (const label of labels) {
      if (isNearTile({ min: label, max: label }, origin, label.width)) {
        drawLabel(context, label, origin);
      }
    }
    return encodePng(context);
  };
}
