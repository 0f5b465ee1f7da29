import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';

import { renderPicture, type PictureName } from './pictures';

const framesPerSecond = 20;

/** Renders an H.264 video that pans across a picture. */
export async function renderVideo(name: PictureName, durationSeconds: number): Promise<File> {
  const picture = await renderPicture(name);
  const directory = await mkdtemp(join(tmpdir(), 'belfry-video-'));
  // An MP4 header holds the duration only if the output is seekable, which a pipe is not.
  const outputPath = join(directory, 'video.mp4');
  const filters = `scale=720:-2,loop=-1:1,crop=576:384:(iw-ow)*t/${durationSeconds}`;
  try {
    await execa({ input: new Uint8Array(await picture.arrayBuffer()) })`ffmpeg -loglevel error
      -f image2pipe -framerate ${framesPerSecond} -i - -vf ${filters} -t ${durationSeconds}
      -c:v libx264 -preset ultrafast -pix_fmt yuv420p ${outputPath}`;
    return new File([await readFile(outputPath)], `${name}.mp4`, { type: 'video/mp4' });
  } finally {
    await rm(directory, { recursive: true });
  }
}
