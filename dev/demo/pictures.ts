import { join } from 'node:path';
import sharp from 'sharp';

/** The drawings in illustrations/, each with its description for screen readers. */
export const pictureDescriptions = {
  bakery: 'A bakery with a striped awning and loaves in the window',
  bus: 'A yellow bus at a village bus stop',
  football: 'Two children playing football in front of a goal',
  garden: 'A gardener beside raised beds and sunflowers',
  groceries: 'A bag of groceries on a doorstep',
  hiking: 'Two walkers passing a signpost in the hills',
  'lake-bench': 'A wooden bench beside a pond',
  market: 'A family between market stalls in front of the church',
  playground: 'A playground with a swing and a yellow slide',
  pothole: 'A deep pothole with a traffic cone beside it',
  roadworks: 'A red and white barrier across a village road',
  storm: 'Dark clouds and lightning over the village',
  'street-lamp': 'A broken street lamp between two lit ones at night',
  'town-hall': 'The town hall with its clock and flag',
  'waste-bins': 'Grey, brown, blue and yellow bins in front of a fence',
};

export type PictureName = keyof typeof pictureDescriptions;

async function rasterizePicture(name: PictureName, width: number): Promise<File> {
  const jpeg = await sharp(join(__dirname, 'illustrations', `${name}.svg`))
    .resize(width)
    .jpeg({ quality: 90 })
    .toBuffer();
  return new File([new Uint8Array(jpeg)], `${name}.jpg`, { type: 'image/jpeg' });
}

const renderedPictures = new Map<string, Promise<File>>();

/** Returns a JPEG. The demo uses each picture several times, so it is rendered once. */
export function renderPicture(name: PictureName, width = 960): Promise<File> {
  const key = `${name}@${width}`;
  const picture = renderedPictures.get(key) ?? rasterizePicture(name, width);
  renderedPictures.set(key, picture);
  return picture;
}
