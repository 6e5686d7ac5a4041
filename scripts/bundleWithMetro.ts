import { execFileSync } from 'node:child_process';

interface BundleOptions {
  readonly platform: 'android' | 'ios' | 'web';
  readonly entryPath: string;
  readonly outputPath: string;
  readonly extraArguments?: readonly string[];
}

/** Writes a production bundle with the React Native CLI. */
export function bundleWithMetro({
  platform,
  entryPath,
  outputPath,
  extraArguments = [],
}: BundleOptions): void {
  const cliArguments = [
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--entry-file',
    entryPath,
    '--bundle-output',
    outputPath,
  ];
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments, ...extraArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
