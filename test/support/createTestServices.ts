import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { FakeAdProvider } from '../../dev/FakeAdProvider';
import { createMemoryFileTable, FakeFileSystem } from '../../dev/FakeFileSystem';
import { NATIVE_SHEETS } from '../../src/app/nativeSheets';
import { FakeDeviceFlag } from './FakeDeviceFlag';
import { FakeFrameScheduler } from './FakeFrameScheduler';

const PHONE_FRAME = { x: 0, y: 0, width: 390, height: 844 };

/** `files` is the document directory. Passing the same map again simulates a restart. */
export function createTestServices({
  files = new Map<string, string>(),
  platform = Platform.OS as 'ios' | 'android',
  languageTag = 'en-US',
  isOnline = true,
  isMotionReduced = false,
  frame = PHONE_FRAME,
} = {}) {
  return {
    files,
    fileSystem: new FakeFileSystem(createMemoryFileTable(files), platform),
    adProvider: new FakeAdProvider(isOnline),
    frameScheduler: new FakeFrameScheduler(),
    appActivity: new FakeDeviceFlag(true),
    reducedMotion: new FakeDeviceFlag(isMotionReduced),
    sheetPresentation: NATIVE_SHEETS,
    initialSafeAreaMetrics: { frame, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
    getLanguageTag: jest.fn(() => languageTag),
    setKeepAwake: jest.fn(),
    createId: () => randomUUID(),
    getCurrentDate: () => new Date('2027-01-10T09:00:00Z'),
  };
}
