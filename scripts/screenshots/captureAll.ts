/** Captures every scene, or those whose file name matches the regular expression in the first argument. */
import { mkdirSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { launchChromium, type PageOptions, PreviewBrowser } from '../../test/browser/PreviewBrowser';
import { writeContactSheet } from './contactSheet';
import type { Scene } from './scene';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const PIXEL_RATIO = 2;
const SETTLING_MS = 700;
const IMAGES_PER_SHEET = 10;

const DARK_ENGLISH: PageOptions = { colorScheme: 'dark', locale: 'en-US' };
const LIGHT_JAPANESE: PageOptions = { colorScheme: 'light', locale: 'ja-JP' };
const BASE_VARIANTS: Record<string, PageOptions> = { 'dark-en': DARK_ENGLISH, 'light-ja': LIGHT_JAPANESE };
const SIZE_VARIANTS: Record<string, PageOptions> = {
  'small-dark-en': { ...DARK_ENGLISH, device: 'smallPhone' },
  'small-light-ja': { ...LIGHT_JAPANESE, device: 'smallPhone' },
  'landscape-light-ja': { ...LIGHT_JAPANESE, device: 'landscapePhone' },
  'tablet-dark-en': { ...DARK_ENGLISH, device: 'tablet' },
};

async function captureScene(
  browser: PreviewBrowser,
  scene: Scene,
  variant: PageOptions,
  outputPath: string,
): Promise<void> {
  const app = await browser.openPage({ ...scene.pageOptions, ...variant, pixelRatio: PIXEL_RATIO });
  await scene.prepare(app);
  await app.page.waitForTimeout(SETTLING_MS);
  await app.page.screenshot({ path: outputPath });
  for (const problem of app.problems) {
    console.warn(`${outputPath}: ${problem.split('\n')[0]}`);
  }
  await app.close();
}

/** Returns the paths of the pictures, grouped by the contact sheet that they belong to. */
async function captureGroup(
  browser: PreviewBrowser,
  groupName: string,
  filter: RegExp,
): Promise<Map<string, string[]>> {
  const { SCENES } = (await import(path.join(SCENE_DIRECTORY, `${groupName}.ts`))) as { SCENES: Scene[] };
  const pathsBySheet = new Map<string, string[]>();
  for (const scene of SCENES) {
    const variants = { ...BASE_VARIANTS, ...(scene.isCapturedAtAllSizes && SIZE_VARIANTS) };
    for (const [variantName, variant] of Object.entries(variants)) {
      const name = `${scene.name}-${variantName}`;
      if (filter.test(name)) {
        const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
        await captureScene(browser, scene, variant, outputPath);
        const sheetName = `${groupName}-${variant.device ? 'sizes' : scene.name.includes('-explanation-') ? 'explanations' : 'states'}`;
        pathsBySheet.set(sheetName, [...(pathsBySheet.get(sheetName) ?? []), outputPath]);
      }
    }
  }
  return pathsBySheet;
}

async function writeGroupSheets(
  browser: Browser,
  pathsBySheet: ReadonlyMap<string, string[]>,
): Promise<void> {
  for (const [sheetName, imagePaths] of pathsBySheet) {
    for (let start = 0; start < imagePaths.length; start += IMAGES_PER_SHEET) {
      const sheetPath = path.join(
        OUTPUT_DIRECTORY,
        'sheets',
        `${sheetName}-${start / IMAGES_PER_SHEET + 1}.png`,
      );
      await writeContactSheet(
        browser,
        imagePaths.slice(start, start + IMAGES_PER_SHEET),
        PIXEL_RATIO,
        sheetPath,
      );
      console.log(sheetPath);
    }
  }
}

async function captureAll(filter: RegExp): Promise<void> {
  mkdirSync(path.join(OUTPUT_DIRECTORY, 'sheets'), { recursive: true });
  const [previewBrowser, sheetBrowser] = [await PreviewBrowser.launch(), await launchChromium()];
  const groupNames = readdirSync(SCENE_DIRECTORY).map((fileName) => path.basename(fileName, '.ts'));

  async function captureRemainingGroups(): Promise<void> {
    for (let name = groupNames.shift(); name !== undefined; name = groupNames.shift()) {
      await writeGroupSheets(sheetBrowser, await captureGroup(previewBrowser, name, filter));
    }
  }

  try {
    await Promise.all(Array.from({ length: availableParallelism() }, captureRemainingGroups));
  } finally {
    await Promise.all([previewBrowser.close(), sheetBrowser.close()]);
  }
}

captureAll(new RegExp(process.argv[2] ?? ''));
