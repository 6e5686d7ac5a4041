/** Builds the production preview as a static site. */
import { cpSync, mkdirSync } from 'node:fs';
import { bundleWithMetro } from './bundleWithMetro';

const OUTPUT_DIRECTORY = 'build/preview';

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// Names are kept, so that profiles and stack traces are readable.
bundleWithMetro({
  platform: 'web',
  entryPath: 'dev/preview.tsx',
  outputPath: `${OUTPUT_DIRECTORY}/preview.js`,
  extraArguments: ['--minify', 'false', '--assets-dest', OUTPUT_DIRECTORY],
});
cpSync('dev/index.html', `${OUTPUT_DIRECTORY}/index.html`);
cpSync('ad-endpoint', `${OUTPUT_DIRECTORY}/ad-endpoint`, { recursive: true });
console.log(`Built ${OUTPUT_DIRECTORY}/index.html`);
