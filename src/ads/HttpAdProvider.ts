import type { AdProvider, Banner } from '../types/advertising';
import { bannerSchema } from './bannerSchema';

const REQUEST_TIMEOUT_MS = 3000;
const MAXIMUM_BODY_BYTES = 256 * 1024;

/** The platforms otherwise add the OS version to User-Agent, and iOS adds the device's languages. */
const REQUEST_HEADERS = {
  Accept: 'application/json',
  'Accept-Language': '*',
  'User-Agent': 'ElectromagnetismLab',
};

/** Loads the banner from one static JSON document, with a request that is the same for every user. */
export class HttpAdProvider implements AdProvider {
  /** An empty `endpointUrl` disables requests. */
  constructor(
    private readonly endpointUrl: string,
    private readonly timeoutMs: number = REQUEST_TIMEOUT_MS,
  ) {}

  async loadBanner(): Promise<Banner | null> {
    if (this.endpointUrl === '') {
      return null;
    }
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), this.timeoutMs);
    try {
      return await this.requestBanner(controller.signal);
    } catch {
      // Being offline, a timeout and an invalid body all collapse the slot.
      return null;
    } finally {
      clearTimeout(timer);
      controller.abort();
    }
  }

  private async requestBanner(signal: AbortSignal): Promise<Banner | null> {
    // React Native's fetch sends cookies unless told to omit them.
    const response = await fetch(this.endpointUrl, { credentials: 'omit', headers: REQUEST_HEADERS, signal });
    if (response.status !== 200 || Number(response.headers.get('Content-Length')) > MAXIMUM_BODY_BYTES) {
      return null;
    }
    const body = await response.text();
    return new TextEncoder().encode(body).length > MAXIMUM_BODY_BYTES
      ? null
      : bannerSchema.parse(JSON.parse(body));
  }
}
