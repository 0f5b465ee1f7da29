import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const generatedPathspecs = ['src/services/api/generated', 'server/*.gen.go'];

/** Returns the content of each generated file by path, whether or not it is committed. */
function readGeneratedFiles(): Map<string, string> {
  const paths = execFileSync('git', ['ls-files', '--cached', '--others', ...generatedPathspecs], {
    encoding: 'utf8',
  }).split('\n');
  return new Map(paths.filter(existsSync).map(path => [path, readFileSync(path, 'utf8')]));
}

const before = readGeneratedFiles();
execFileSync('npm', ['run', '--silent', 'generate'], { stdio: 'inherit' });
const after = readGeneratedFiles();

const stalePaths = [...new Set([...before.keys(), ...after.keys()])].filter(
  path => before.get(path) !== after.get(path),
);
if (stalePaths.length > 0) {
  console.error('These files did not match server/openapi.yaml and have been regenerated:');
  console.error(stalePaths.join('\n'));
  process.exitCode = 1;
}
