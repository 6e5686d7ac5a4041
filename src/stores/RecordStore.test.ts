import { createStores, launchStores } from '../../test/support/storageFixtures';

function waitForWrites() {
  return new Promise((resolve) => setTimeout(resolve));
}

test('a change after a read error keeps the other stored settings', async () => {
  const files = new Map([
    ['settings.json', '{"schemaVersion":1,"theme":"dark","explanationLevel":"highSchool"}'],
  ]);
  const { stores, fileSystem } = createStores({ files });
  fileSystem.shouldFail = (operation) => operation === 'readFile';
  await stores.load();
  fileSystem.shouldFail = () => false;

  stores.settings.update({ explanationLevel: 'university' });
  await waitForWrites();

  expect((await launchStores({ files })).stores.settings.values).toEqual({
    theme: 'dark',
    explanationLevel: 'university',
  });
});

test('a change whose write failed is included in the next write', async () => {
  const { stores, fileSystem, files } = await launchStores();
  fileSystem.shouldFail = (operation) => operation === 'writeFile';
  stores.settings.update({ theme: 'dark' });
  await waitForWrites();
  fileSystem.shouldFail = () => false;

  stores.settings.update({ explanationLevel: 'university' });
  await waitForWrites();

  expect((await launchStores({ files })).stores.settings.values.theme).toBe('dark');
});
