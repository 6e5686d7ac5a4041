import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { bundleWithMetro } from './bundleWithMetro';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = 'build/phone';

interface IndexSourceMap {
  readonly sections: readonly { readonly map: { readonly sources: readonly string[] } }[];
}

interface PhoneBundle {
  readonly bundlePath: string;
  /** Paths of the bundled modules, relative to the project root and with forward slashes. */
  readonly modulePaths: readonly string[];
}

/** Writes the release JavaScript bundle of one platform. */
export function buildPhoneBundle(platform: (typeof PHONE_PLATFORMS)[number]): PhoneBundle {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  // The native builds do not minify either: Hermes optimizes the bytecode itself.
  const extraArguments = [
    '--minify',
    'false',
    '--sourcemap-output',
    sourceMapPath,
    '--assets-dest',
    `${OUTPUT_DIRECTORY}/${platform}-assets`,
  ];
  bundleWithMetro({ platform, entryPath: 'index.js', outputPath: bundlePath, extraArguments });
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as IndexSourceMap;
  const sources = sections.flatMap(({ map }) => map.sources);
  return {
    bundlePath,
    modulePaths: sources.map((source) => path.relative('.', source).replaceAll(path.sep, '/')),
  };
}

/** Returns the directory of each npm package that has a module among `modulePaths`. */
export function getPackageDirectories(modulePaths: readonly string[]): string[] {
  const directories = modulePaths.flatMap(
    (modulePath) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(modulePath) ?? [],
  );
  return [...new Set(directories)];
}
