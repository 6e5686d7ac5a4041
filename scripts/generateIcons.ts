/** Renders the app icons and launch screen resources of both platforms from assets/icon.svg and the palettes. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { DARK_PALETTE, LIGHT_PALETTE } from '../src/theme/palettes';
import { launchChromium } from '../test/browser/PreviewBrowser';

const ICON_SOURCE = readFileSync('assets/icon.svg', 'utf8');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/ElectromagnetismLab/Images.xcassets';
const LAUNCH_LOGO_POINTS = 112;
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ICONS = [
  { idiom: 'iphone', sizes: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', sizes: [20, 29, 40, 76], scales: [1, 2] },
  { idiom: 'ipad', sizes: [83.5], scales: [2] },
  { idiom: 'ios-marketing', sizes: [1024], scales: [1] },
];

const CROP_TO_VISIBLE_AREA = 'svg { scale: 1.5 }';
/** The CSS that turns the source into each kind of image. */
const STYLES = {
  square: CROP_TO_VISIBLE_AREA,
  rounded: `${CROP_TO_VISIBLE_AREA} div { border-radius: 22.5% }`,
  background: '#foreground { display: none }',
  foreground: '#background { display: none }',
  monochrome: '#background { display: none } .charge { fill: none }',
};

function writeTextFile(filePath: string, content: string): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, `${content}\n`);
}

function writeAssetContents(assetName: string, contents: object): void {
  writeTextFile(
    `${IOS_ASSETS}/${assetName}/Contents.json`,
    JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2),
  );
}

async function renderImage(
  page: Page,
  style: keyof typeof STYLES,
  pixelSize: number,
  outputPath: string,
): Promise<void> {
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.setContent(
    `<style>body { margin: 0 } div { overflow: hidden } svg { display: block } ${STYLES[style]}</style><div>${ICON_SOURCE}</div>`,
  );
  // The App Store rejects an icon that has an alpha channel.
  await page.screenshot({ path: outputPath, omitBackground: style !== 'square' });
}

async function generateAndroidResources(page: Page): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    await renderImage(page, 'rounded', 48 * scale, `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`);
    await renderImage(
      page,
      'rounded',
      LAUNCH_LOGO_POINTS * scale,
      `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
    );
    for (const layer of ['background', 'foreground', 'monochrome'] as const) {
      await renderImage(
        page,
        layer,
        108 * scale,
        `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_${layer}.png`,
      );
    }
  }
  for (const [directory, palette] of Object.entries({
    values: LIGHT_PALETTE,
    'values-night': DARK_PALETTE,
  })) {
    const colors = (['background', 'primary'] as const).map(
      (name) => `    <color name="${name}">${palette[name]}</color>`,
    );
    writeTextFile(
      `${ANDROID_RESOURCES}/${directory}/colors.xml`,
      ['<resources>', ...colors, '</resources>'].join('\n'),
    );
  }
}

function describeIosColor(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map((index) => `0x${hexColor.slice(index, index + 2)}`);
  return {
    idiom: 'universal',
    color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } },
  };
}

async function generateIosAssets(page: Page): Promise<void> {
  const icons = [];
  for (const { idiom, sizes, scales } of IOS_ICONS) {
    for (const [size, scale] of sizes.flatMap((size) => scales.map((scale) => [size, scale]))) {
      const filename = `icon-${size * scale}.png`;
      await renderImage(page, 'square', size * scale, `${IOS_ASSETS}/AppIcon.appiconset/${filename}`);
      icons.push({ idiom, size: `${size}x${size}`, scale: `${scale}x`, filename });
    }
  }
  writeAssetContents('AppIcon.appiconset', { images: icons });

  const logos = [];
  for (const scale of [1, 2, 3]) {
    const filename = `logo@${scale}x.png`;
    await renderImage(
      page,
      'rounded',
      LAUNCH_LOGO_POINTS * scale,
      `${IOS_ASSETS}/LaunchLogo.imageset/${filename}`,
    );
    logos.push({ idiom: 'universal', scale: `${scale}x`, filename });
  }
  writeAssetContents('LaunchLogo.imageset', { images: logos });

  const darkColor = {
    ...describeIosColor(DARK_PALETTE.background),
    appearances: [{ appearance: 'luminosity', value: 'dark' }],
  };
  writeAssetContents('Background.colorset', {
    colors: [describeIosColor(LIGHT_PALETTE.background), darkColor],
  });
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage();
  await generateAndroidResources(page);
  await generateIosAssets(page);
  await browser.close();
}

generateIcons();
