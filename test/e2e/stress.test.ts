/** STRESS_SEED and STRESS_ACTION_COUNT select a longer run. */
import assert from 'node:assert/strict';
import { createSeededRandom } from '../../src/physics/random';
import { performRandomAction } from '../browser/randomActions';
import { testInBrowser } from '../browser/testInBrowser';

const SEED = Number(process.env.STRESS_SEED ?? 1);
const ACTION_COUNT = Number(process.env.STRESS_ACTION_COUNT ?? 120);

function inspectApp({ page }) {
  return page.evaluate(() => ({
    presetIds: JSON.parse(localStorage.getItem('presets.json') ?? '{"presets":[]}').presets.map(
      ({ id }) => id,
    ),
    isConfirmingDeletion:
      document.querySelector('[data-testid=dialog-confirm]') !== null &&
      document.querySelector('input') === null,
    hasNonFiniteValue: /NaN|Infinity/.test(document.getElementById('root').innerHTML),
  }));
}

testInBrowser(
  `${ACTION_COUNT} random actions from seed ${SEED} cause no error and lose no preset`,
  async (app) => {
    const random = createSeededRandom(SEED);
    let previous = await inspectApp(app);

    for (let index = 0; index < ACTION_COUNT; index++) {
      const action = `${index} ${await performRandomAction(app, random)}`;

      const current = await inspectApp(app);
      const lostIds = previous.isConfirmingDeletion
        ? []
        : previous.presetIds.filter((id) => !current.presetIds.includes(id));
      assert.deepEqual(
        { action, problems: app.problems, lostIds, hasNonFiniteValue: current.hasNonFiniteValue },
        { action, problems: [], lostIds: [], hasNonFiniteValue: false },
      );
      previous = current;
    }

    await app.page.reload();
    await app.getElement('banner-ad').waitFor();
    await app.waitForFrames(5);
    assert.equal(
      await app.page.getByTestId('toast').count(),
      0,
      'every stored file must be readable after a restart',
    );
  },
);
