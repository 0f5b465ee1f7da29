import { mkdir, readFile, stat } from 'node:fs/promises';
import { join, relative } from 'node:path';

import { execa } from 'execa';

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

async function readModulePaths(sourceMapPath: string): Promise<string[]> {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map(source => relative('.', source).replaceAll('\\', '/'));
}

async function checkBundle(platform: MobilePlatform): Promise<void> {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, `${platform}.hbc`);

  // Like Gradle and Xcode, this leaves minification to hermesc.
  await execa({
    preferLocal: true,
    env: { BELFRY_API_URL: apiUrl },
  })`react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js
    --bundle-output ${bundlePath} --sourcemap-output ${sourceMapPath}`;

  const modulePaths = await readModulePaths(sourceMapPath);
  const forbiddenPaths = modulePaths.filter(path =>
    forbiddenModules[platform].some(pattern => pattern.test(path)),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle must not contain:\n${forbiddenPaths.join('\n')}`);
  }
  if (!(await readFile(bundlePath, 'utf8')).includes(apiUrl)) {
    throw new Error(`The ${platform} bundle does not contain BELFRY_API_URL (${apiUrl})`);
  }

  await execa`${getHermescPath()} -emit-binary -O -w -out ${bytecodePath} ${bundlePath}`;
  const megabytes = ((await stat(bytecodePath)).size / 1e6).toFixed(1);
  console.log(`${platform}: ${modulePaths.length} modules, ${megabytes} MB of Hermes bytecode`);
}

async function checkBundles(): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await checkBundle('android');
  await checkBundle('ios');
}

checkBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
