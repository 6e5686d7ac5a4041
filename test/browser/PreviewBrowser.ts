import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { type Browser, chromium } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';
import { PreviewPage } from './PreviewPage';

const PREVIEW_DIRECTORY = 'build/preview';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  smallPhone: { width: 320, height: 568, insets: { top: 20 } },
  landscapePhone: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
};

export interface PageOptions {
  readonly device?: keyof typeof DEVICES;
  readonly locale?: string;
  readonly colorScheme?: 'dark' | 'light';
  readonly reducedMotion?: 'reduce' | 'no-preference';
  readonly pixelRatio?: number;
  /** The preview's query string, such as `ads=offline`. */
  readonly query?: string;
  /** Initial content of the fake document directory, by file name. */
  readonly files?: Readonly<Record<string, string>>;
}

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  }
  return executablePath;
}

export function launchChromium(extraArguments: readonly string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', ...extraArguments],
  });
}

/** Chromium, and a loopback server for the output of `npm run build:preview`. */
export class PreviewBrowser {
  private constructor(
    private readonly browser: Browser,
    private readonly server: Server,
  ) {}

  static async launch(extraArguments: readonly string[] = []): Promise<PreviewBrowser> {
    const browser = await launchChromium(extraArguments);
    const server = createServer(sirv(PREVIEW_DIRECTORY, { dev: true })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return new PreviewBrowser(browser, server);
  }

  /** Opens Home on a touch device with its own empty storage. */
  async openPage(options: PageOptions = {}): Promise<PreviewPage> {
    const {
      device = 'phone',
      locale = 'en-US',
      colorScheme = 'dark',
      reducedMotion,
      pixelRatio = 1,
      query = '',
      files = {},
    } = options;
    const { width, height, insets } = DEVICES[device];
    const origin = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    const localStorage = Object.entries(files).map(([name, value]) => ({ name, value }));
    const context = await this.browser.newContext({
      viewport: { width, height },
      deviceScaleFactor: pixelRatio,
      hasTouch: true,
      isMobile: true,
      locale,
      colorScheme,
      reducedMotion,
      storageState: { cookies: [], origins: [{ origin, localStorage }] },
    });
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    const previewPage = new PreviewPage(page, session);
    await page.goto(`${origin}/?${query}`);
    await page.getByTestId('open-settings').waitFor();
    return previewPage;
  }

  async listSimulationTypes(): Promise<string[]> {
    const home = await this.openPage();
    const testIds = await home.listTestIds(/^card-/);
    await home.close();
    return testIds.map((testId) => testId.replace('card-', ''));
  }

  async close(): Promise<void> {
    await this.browser.close();
    this.server.close();
  }
}
