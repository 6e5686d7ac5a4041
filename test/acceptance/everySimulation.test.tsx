/** What every simulation must satisfy when rendered in the whole app. */
import { fireEvent, screen } from '@testing-library/react-native';
import { CATALOG } from '../../src/simulations/catalog';
import {
  advanceFrame,
  advanceTime,
  getLabel,
  launchSimulation,
  performAccessibilityAction,
  press,
} from '../support/appDriver';
import { findEnglishText } from '../support/findEnglishText';
import { findNonFiniteSvgProps, getAllText, measureFrame } from '../support/renderedTree';

const MAXIMUM_CHANGED_NODE_COUNT = 12;
const MAXIMUM_PATH_BYTE_COUNT = 12 * 1024;
const STATIC_TEST_ID = /^(slider-|go-back|settled-chart)/;

describe.each(CATALOG.map((definition) => [definition.type, definition]))('%s', (type, definition) => {
  const sliderNames = Object.keys(definition.parameters).filter(
    (name) => definition.parameters[name].kind === 'number',
  );
  const launchDefinition = (options = {}) => launchSimulation(type, { catalog: [definition], ...options });

  async function moveAllSliders(end) {
    for (const name of sliderNames) {
      const slider = screen.getByTestId(`slider-${name}`);
      await fireEvent(slider, 'valueChange', slider.props[end]);
    }
  }

  /** Runs `check` at the defaults, in each example, and with all sliders at each end. */
  async function checkEachState(check) {
    await check();
    for (const { key } of definition.examples) {
      await press(`example-${key}`);
      await check();
    }
    for (const end of sliderNames.length > 0 ? ['minimumValue', 'maximumValue'] : []) {
      await moveAllSliders(end);
      await check();
    }
  }

  test('draws only finite coordinates', async () => {
    await launchDefinition();

    await checkEachState(async () => {
      await advanceTime(0.5);
      expect(findNonFiniteSvgProps()).toEqual([]);
    });
  });

  test('a steady frame is one small commit', async () => {
    const app = await launchDefinition();

    await checkEachState(async () => {
      await advanceTime(0.5);
      // Pausing and playing restarts the 10 Hz text interval, so the measured frame has no text update.
      await press('toggle-pause');
      await press('toggle-pause');
      await advanceFrame();
      await advanceFrame();
      const { commitCount, changedNodeCount, pathByteCount, renderedTestIDs } = await measureFrame(app);

      expect(commitCount).toBeLessThanOrEqual(1);
      expect(changedNodeCount).toBeLessThanOrEqual(MAXIMUM_CHANGED_NODE_COUNT);
      expect(pathByteCount).toBeLessThanOrEqual(MAXIMUM_PATH_BYTE_COUNT);
      expect(renderedTestIDs.filter((testID) => STATIC_TEST_ID.test(testID))).toEqual([]);
    });
  });

  test('requests no frame while paused', async () => {
    const { services } = await launchDefinition();
    await press(`example-${definition.examples[0].key}`);

    await press('toggle-pause');

    expect(services.frameScheduler.pendingRequestCount).toBe(0);
  });

  test('can be changed through accessibility actions alone', async () => {
    await launchDefinition();
    const [canvasAction] = screen.getByTestId('canvas').props.accessibilityActions;
    const initialDescription = getLabel('canvas');

    await (sliderNames.length > 0
      ? performAccessibilityAction(`adjustable-${sliderNames[0]}`, 'increment')
      : performAccessibilityAction('canvas', canvasAction.name));

    expect(getLabel('canvas')).not.toBe(initialDescription);
  });

  test('acceptance 9: shows no English on a Japanese device', async () => {
    await launchDefinition({ languageTag: 'ja-JP' });
    const texts = [];

    await checkEachState(() => texts.push(...getAllText()));
    await press('enter-presentation');
    texts.push(...getAllText());
    await press('exit-presentation');
    await press('open-explanation');
    for (const [level, { answerKeys }] of Object.entries(definition.questions)) {
      await press(`level-${level}`);
      await press(`answer-${answerKeys[0]}`);
      texts.push(...getAllText());
    }

    expect(findEnglishText(texts)).toEqual([]);
  });
});
