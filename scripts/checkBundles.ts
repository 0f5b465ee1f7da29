import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

type MobilePlatform = 'android' | 'ios';

const outputDirectory = '.local/bundles';

/** A bundle is never run here, so any valid address will do. */
const apiUrl = 'https://belfry.example';

const toolingModules =
  /^(dev|test|e2e|scripts)\/|^src\/.*\.test\.|^node_modules\/react-native-web\//;

const forbiddenModules: Record<MobilePlatform, RegExp[]> = {
  android: [toolingModules, /^node_modules\/react-native-maps\//],
  ios: [toolingModules],
};

function getHermescPath(): string {
  const executables: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  };
  const executable = executables[process.platform] ?? 'linux64-bin/hermesc';
  return join('node_modules/hermes-compiler/hermesc', executable);
}

function readModulePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map(source => relative('.', source).replaceAll('\\', '/'));
}

function checkBundle(platform: MobilePlatform): void {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, `${platform}.hbc`);

  // Like Gradle and Xcode, this leaves minification to hermesc.
  const options = [
    ['--platform', platform],
    ['--dev', 'false'],
    ['--minify', 'false'],
    ['--entry-file', 'index.js'],
    ['--bundle-output', bundlePath],
    ['--sourcemap-output', sourceMapPath],
    ['--assets-dest', join(outputDirectory, platform)],
  ];
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...options.flat()],
    {
      env: { ...process.env, BELFRY_API_URL: apiUrl },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const modulePaths = readModulePaths(sourceMapPath);
  const forbiddenPaths = modulePaths.filter(path =>
    forbiddenModules[platform].some(pattern => pattern.test(path)),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle must not contain:\n${forbiddenPaths.join('\n')}`);
  }
  if (!readFileSync(bundlePath, 'utf8').includes(apiUrl)) {
    throw new Error(`The ${platform} bundle does not contain BELFRY_API_URL (${apiUrl})`);
  }

  execFileSync(getHermescPath(), ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${modulePaths.length} modules, ${megabytes} MB of Hermes bytecode`);
}

mkdirSync(outputDirectory, { recursive: true });
checkBundle('android');
checkBundle('ios');
