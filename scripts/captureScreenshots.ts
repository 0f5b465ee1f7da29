import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

const { values: flags, positionals: namePatterns } = parseArgs({
  allowPositionals: true,
  options: {
    narrow: { type: 'boolean' },
    german: { type: 'boolean' },
    'large-text': { type: 'boolean' },
  },
});

const { status } = spawnSync(
  'playwright',
  ['test', '--project=screenshots', '--grep', namePatterns.join('|') || '.'],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_VARIANT: Object.keys(flags).sort().join(',') },
  },
);
process.exitCode = status ?? 1;
