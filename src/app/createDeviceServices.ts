// Hermes has no `crypto`, which uuid needs.
import 'react-native-get-random-values';

import {
  DocumentDirectoryPath,
  exists,
  moveFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { getLocales } from 'react-native-localize';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { v4 as createUuid } from 'uuid';
import { adEndpointUrl } from '../../app.json';
import { HttpAdProvider } from '../ads/HttpAdProvider';
import type { AppServices, FileSystem } from '../types/services';
import { NATIVE_SHEETS } from './nativeSheets';
import { APP_ACTIVITY, DISPLAY_FRAME_SCHEDULER, REDUCED_MOTION } from './platformServices';

function getDocumentPath(fileName: string): string {
  return `${DocumentDirectoryPath}/${fileName}`;
}

const DOCUMENT_FILE_SYSTEM: FileSystem = {
  exists: (fileName) => exists(getDocumentPath(fileName)),
  getByteCount: async (fileName) => (await stat(getDocumentPath(fileName))).size,
  readFile: (fileName) => readFile(getDocumentPath(fileName), 'utf8'),
  writeFile: (fileName, content) => writeFile(getDocumentPath(fileName), content, 'utf8'),
  moveFile: (sourceName, targetName) => moveFile(getDocumentPath(sourceName), getDocumentPath(targetName)),
  unlink: (fileName) => unlink(getDocumentPath(fileName)),
};

export function createDeviceServices(): AppServices {
  return {
    fileSystem: DOCUMENT_FILE_SYSTEM,
    adProvider: new HttpAdProvider(adEndpointUrl),
    frameScheduler: DISPLAY_FRAME_SCHEDULER,
    appActivity: APP_ACTIVITY,
    reducedMotion: REDUCED_MOTION,
    sheetPresentation: NATIVE_SHEETS,
    initialSafeAreaMetrics: initialWindowMetrics,
    getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en',
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
    createId: () => createUuid(),
    getCurrentDate: () => new Date(),
  };
}
