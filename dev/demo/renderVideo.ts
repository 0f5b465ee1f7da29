import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runProgram } from '../backend/processes';
import { renderPicture, type PictureName } from './pictures';

/** Renders an H.264 video that pans across a picture. */
export async function renderVideo(name: PictureName, durationSeconds: number): Promise<File> {
  const picture = await renderPicture(name, 720);
  const directory = await mkdtemp(join(tmpdir(), 'belfry-video-'));
  const inputPath = join(directory, 'picture.jpg');
  const outputPath = join(directory, 'video.mp4');
  try {
    await writeFile(inputPath, new Uint8Array(await picture.arrayBuffer()));
    await runProgram([
      'ffmpeg',
      ...['-framerate', '20', '-i', inputPath, '-t', String(durationSeconds)],
      ...['-vf', `loop=-1:1,crop=576:384:(iw-ow)*t/${durationSeconds}`],
      ...['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p', outputPath],
    ]);
    return new File([await readFile(outputPath)], `${name}.mp4`, { type: 'video/mp4' });
  } finally {
    await rm(directory, { recursive: true });
  }
}
