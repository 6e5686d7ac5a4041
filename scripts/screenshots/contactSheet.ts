import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';

const SHEET_WIDTH = 2020;

/** Writes one picture that shows the screenshots side by side, each at its size in points and with its name. */
export async function writeContactSheet(
  browser: Browser,
  imagePaths: readonly string[],
  pixelRatio: number,
  outputPath: string,
): Promise<void> {
  const figures = imagePaths.map((imagePath) => {
    const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
    return `<figure style="margin:0"><figcaption>${path.basename(imagePath, '.png')}</figcaption><img srcset="${source} ${pixelRatio}x"></figure>`;
  });
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 100 } });
  await page.setContent(
    `<body style="display:flex;flex-wrap:wrap;gap:12px;margin:10px;background:#7f8497;color:#fff;font:13px sans-serif">${figures.join('')}`,
  );
  await page.screenshot({ path: outputPath, fullPage: true });
  await page.close();
}
