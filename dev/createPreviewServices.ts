import { v4 as createUuid } from 'uuid';
import { HttpAdProvider } from '../src/ads/HttpAdProvider';
import { APP_ACTIVITY, DISPLAY_FRAME_SCHEDULER, REDUCED_MOTION } from '../src/app/platformServices';
import type { AdProvider } from '../src/types/advertising';
import type { AppServices } from '../src/types/services';
import { FakeAdProvider } from './FakeAdProvider';
import { FakeFileSystem } from './FakeFileSystem';
import { FAKE_SHEETS } from './FakeSheetFrame';

function createAdProvider(mode: string | null): AdProvider {
  return mode === 'http'
    ? new HttpAdProvider(new URL('ad-endpoint/banner.json', location.href).href)
    : new FakeAdProvider(mode !== 'offline');
}

/** The query may hold `ads=offline`, `ads=http` and `disk=full`. */
export function createPreviewServices(query: URLSearchParams): AppServices {
  // iOS has the stricter file system of the two platforms.
  const fileSystem = new FakeFileSystem(localStorage, 'ios');
  fileSystem.shouldFail = (operation) => operation === 'writeFile' && query.get('disk') === 'full';
  return {
    fileSystem,
    adProvider: createAdProvider(query.get('ads')),
    frameScheduler: DISPLAY_FRAME_SCHEDULER,
    appActivity: APP_ACTIVITY,
    reducedMotion: REDUCED_MOTION,
    sheetPresentation: FAKE_SHEETS,
    initialSafeAreaMetrics: null,
    getLanguageTag: () => navigator.language,
    setKeepAwake: (isEnabled) => document.body.toggleAttribute('data-keep-awake', isEnabled),
    createId: () => createUuid(),
    getCurrentDate: () => new Date(),
  };
}
