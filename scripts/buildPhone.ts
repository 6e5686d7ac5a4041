/** Compiles both release bundles to Hermes bytecode, and checks what they contain. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { LICENSED_PACKAGES } from '../src/screens/settings/licenses';
import { buildPhoneBundle, getPackageDirectories, PHONE_PLATFORMS } from './phoneBundle';

const MAXIMUM_BYTECODE_BYTES = 4e6;
const FORBIDDEN_MODULE = /^(dev|test|bench|scripts)\/|node_modules\/(react-native-web|react-dom)\//;
const COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${COMPILER_PATHS[process.platform] ?? 'linux64-bin/hermesc'}`;

function isLicenseListed(packageDirectory: string): boolean {
  const { name, version } = JSON.parse(readFileSync(`${packageDirectory}/package.json`, 'utf8'));
  return LICENSED_PACKAGES.some((entry) => entry.name === name && entry.version === version);
}

for (const platform of PHONE_PLATFORMS) {
  const { bundlePath, modulePaths } = buildPhoneBundle(platform);
  const forbiddenModules = modulePaths.filter((modulePath) => FORBIDDEN_MODULE.test(modulePath));
  if (forbiddenModules.length > 0) {
    throw new Error(
      `The ${platform} bundle must not contain development modules, found ${forbiddenModules.join(', ')}`,
    );
  }
  const unlistedPackages = getPackageDirectories(modulePaths).filter(
    (directory) => !isLicenseListed(directory),
  );
  if (unlistedPackages.length > 0) {
    throw new Error(`The license list lacks ${unlistedPackages.join(', ')}: run npm run generate:licenses`);
  }

  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  // With -output-source-map, as in the native builds, debug information goes into the map and not the bytecode.
  execFileSync(
    COMPILER_PATH,
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  const byteCount = statSync(bytecodePath).size;
  if (byteCount > MAXIMUM_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} must be at most ${MAXIMUM_BYTECODE_BYTES} bytes, received ${byteCount}`);
  }
  console.log(`${bytecodePath}: ${(byteCount / 1e6).toFixed(2)} MB, ${modulePaths.length} modules`);
}
