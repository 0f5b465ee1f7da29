import { parseArgs } from 'node:util';
import { z } from 'zod';

import { InputError } from './InputError';
import { boundsSchema } from './parseGeoJson';

const USAGE =
  'usage: npm run render-tiles -- FILE.geojson [--bounds=WEST,SOUTH,EAST,NORTH] [--max-zoom=17] [--attribution=TEXT] [--output=DIRECTORY]';

const optionsSchema = z.object({
  file: z.string('expected the path of one GeoJSON file'),
  bounds: z
    .string()
    .transform(text => text.split(',').map(Number))
    .pipe(boundsSchema)
    .optional(),
  'max-zoom': z.coerce.number().int().min(14).max(19).default(17),
  attribution: z.string().default('© OpenStreetMap contributors'),
  output: z.string().min(1).default('src/assets/tiles'),
});

function splitArguments(args: string[]): Record<string, string | undefined> {
  try {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: {
        bounds: { type: 'string' },
        'max-zoom': { type: 'string' },
        attribution: { type: 'string' },
        output: { type: 'string' },
      },
    });
    return { ...values, file: positionals.length === 1 ? positionals[0] : undefined };
  } catch (error) {
    throw new InputError(`${(error as Error).message}\n${USAGE}`);
  }
}

export function parseOptions(args: string[]): z.infer<typeof optionsSchema> {
  const result = optionsSchema.safeParse(splitArguments(args));
  if (!result.success) throw new InputError(`${z.prettifyError(result.error)}\n${USAGE}`);
  return result.data;
}
