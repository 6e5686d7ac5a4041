/** Nothing that was confirmed is lost, on either platform's file system. */
import { createNumberedNames, createPresetFile } from '../../test/support/createPresetFile';
import {
  CIRCUIT_STATE,
  createStores,
  getPresetNames,
  launchStores,
  saveCircuitPreset,
} from '../../test/support/storageFixtures';
import { MAXIMUM_FILE_BYTES } from './AtomicJsonFile';

const OLD_FILE = createPresetFile('circuit', CIRCUIT_STATE, ['old']);

describe.each(['ios', 'android'])('on %s', (platform) => {
  const createFiles = (content = OLD_FILE) => new Map([['presets.json', content]]);

  async function readNamesAfterRestart(files) {
    return getPresetNames((await launchStores({ platform, files: new Map(files) })).stores);
  }

  /** Launches and saves a preset in a process that terminates after `stepCount` steps. Returns whether the save was confirmed. */
  function saveUntilTermination(files, name, stepCount) {
    const { stores, fileSystem } = createStores({ platform, files });
    fileSystem.remainingStepCount = stepCount;
    return new Promise((resolve) => {
      fileSystem.onTermination = () => resolve(false);
      saveCircuitPreset(stores, name).then((error) => resolve(error === undefined));
    });
  }

  /** Returns the files as termination leaves them at each step of a save, and finally after the complete save. */
  async function listSaveOutcomes(initialFiles, name) {
    const outcomes = [];
    while (!outcomes.at(-1)?.isConfirmed) {
      const files = new Map(initialFiles);
      outcomes.push({ files, isConfirmed: await saveUntilTermination(files, name, outcomes.length) });
    }
    return outcomes;
  }

  test('a second and a third save succeed', async () => {
    const { stores, files } = await launchStores({ platform });

    for (const name of ['1', '2', '3']) {
      await saveCircuitPreset(stores, name);
    }

    expect(await readNamesAfterRestart(files)).toEqual(['1', '2', '3']);
  });

  test('termination at any step of a save leaves the old or the new content', async () => {
    for (const { files, isConfirmed } of await listSaveOutcomes(createFiles(), 'new')) {
      expect(isConfirmed ? [['old', 'new']] : [['old'], ['old', 'new']]).toContainEqual(
        await readNamesAfterRestart(files),
      );
    }
  });

  test('termination at any step of the first save shows no read failure', async () => {
    for (const { files } of await listSaveOutcomes(new Map(), 'new')) {
      expect((await launchStores({ platform, files })).stores.storageNotice).toBeUndefined();
    }
  });

  test('a second termination, during recovery or the next save, loses nothing either', async () => {
    for (const first of await listSaveOutcomes(createFiles(), 'first')) {
      const survivingNames = await readNamesAfterRestart(first.files);
      for (const second of await listSaveOutcomes(first.files, 'second')) {
        expect([survivingNames, [...survivingNames, 'second']]).toContainEqual(
          await readNamesAfterRestart(second.files),
        );
      }
    }
  });

  test.each(['exists', 'writeFile', 'moveFile', 'unlink'])(
    'when %s fails, the list, the result and the disk agree',
    async (failingOperation) => {
      const { stores, fileSystem, files } = await launchStores({ platform, files: createFiles() });
      fileSystem.shouldFail = (operation) => operation === failingOperation;

      const error = await saveCircuitPreset(stores, 'new');

      const expectedNames = error ? ['old'] : ['old', 'new'];
      expect([getPresetNames(stores), await readNamesAfterRestart(files)]).toEqual([
        expectedNames,
        expectedNames,
      ]);
    },
  );

  test('a full disk fails the save, and a later save succeeds', async () => {
    const { stores, fileSystem, files } = await launchStores({ platform, files: createFiles() });
    fileSystem.shouldFail = (operation) => operation === 'writeFile';
    expect(await saveCircuitPreset(stores, 'lost')).toBe('writeFailed');
    fileSystem.shouldFail = () => false;

    await saveCircuitPreset(stores, 'new');

    expect(await readNamesAfterRestart(files)).toEqual(['old', 'new']);
  });

  describe('after a read error', () => {
    async function launchWithReadError() {
      const launch = createStores({ platform, files: createFiles() });
      launch.fileSystem.shouldFail = (operation) => operation === 'readFile';
      await launch.stores.load();
      return launch;
    }

    test('the file is not overwritten', async () => {
      const { stores, files } = await launchWithReadError();

      await Promise.all([saveCircuitPreset(stores, 'new'), stores.presets.deleteAllPresets()]);

      expect(files).toEqual(createFiles());
    });

    test('a save adds to the stored presets once the file can be read', async () => {
      const { stores, fileSystem } = await launchWithReadError();
      fileSystem.shouldFail = () => false;

      await saveCircuitPreset(stores, 'new');

      expect(getPresetNames(stores)).toEqual(['old', 'new']);
    });
  });

  test('100 overlapping saves are all stored, in order', async () => {
    const { stores, files } = createStores({ platform });
    const names = createNumberedNames(100);

    await Promise.all([stores.load(), ...names.map((name) => saveCircuitPreset(stores, name))]);

    expect(await readNamesAfterRestart(files)).toEqual(names);
  });

  describe.each([
    ['a truncated file', OLD_FILE.slice(0, -20)],
    ['an empty file', ''],
    ['a file of another shape', '[1, 2]'],
    ['a newer schemaVersion', OLD_FILE.replace('"schemaVersion":1', '"schemaVersion":2')],
    ['an oversized file', OLD_FILE.padEnd(MAXIMUM_FILE_BYTES + 1)],
  ])('%s', (_, content) => {
    test('loads the defaults and reports the failure', async () => {
      const { stores } = await launchStores({ platform, files: createFiles(content) });

      expect([getPresetNames(stores), stores.storageNotice]).toEqual([[], { failure: 'readFailed' }]);
    });

    test('is renamed, and survives later saves', async () => {
      const { stores, files } = await launchStores({ platform, files: createFiles(content) });

      await saveCircuitPreset(stores, 'new');

      expect(files.get('presets.json.unreadable-1') === content).toBe(true);
    });
  });

  test('a second unreadable file does not replace the first', async () => {
    const files = new Map([...createFiles('second'), ['presets.json.unreadable-1', 'first']]);

    await launchStores({ platform, files });

    expect([...files.values()]).toEqual(['first', 'second']);
  });

  test('a complete temporary file replaces a corrupt target', async () => {
    expect(
      await readNamesAfterRestart(new Map([...createFiles('{"sche'), ['presets.json.tmp', OLD_FILE]])),
    ).toEqual(['old']);
  });

  describe('one invalid preset among valid ones', () => {
    const file = JSON.parse(createPresetFile('circuit', CIRCUIT_STATE, ['a', 'invalid', 'b']));
    file.presets[1].state.parameters.resistance = 0;

    test('keeps the valid presets and reports the failure', async () => {
      const { stores } = await launchStores({ platform, files: createFiles(JSON.stringify(file)) });

      expect([getPresetNames(stores), stores.storageNotice]).toEqual([['a', 'b'], { failure: 'readFailed' }]);
    });

    test('stays in the file after a save', async () => {
      const { stores, files } = await launchStores({ platform, files: createFiles(JSON.stringify(file)) });

      await saveCircuitPreset(stores, 'new');

      expect(JSON.parse(files.get('presets.json')).rejectedEntries).toEqual([file.presets[1]]);
    });
  });
});
