import assert from 'node:assert/strict';
import { testInBrowser } from '../browser/testInBrowser';

testInBrowser('acceptance 7: 100 V on 100:50 turns reads V₂ = 50 V and I₁/I₂ = 0.5', async (app) => {
  await app.openSimulation('transformer');

  assert.match(await app.getLabel('readout-secondaryVoltage'), / 50 V$/);
  assert.match(await app.getLabel('readout-currentRatio'), / 0\.5$/);
});

testInBrowser('dragging the secondary turns to 1000 steps 100 V up to 1 kV', async (app) => {
  await app.openSimulation('transformer');

  await app.drag('slider-secondaryTurnCount', { x: 0.35, y: 0.5 }, { x: 1, y: 0.5 });

  await app.waitForLabel('readout-secondaryVoltage', / 1 kV$/);
});

testInBrowser('a single step moves the graph cursor', async (app) => {
  await app.openSimulation('transformer');
  await app.press('toggle-pause');
  await app.waitForFrames(2);
  const initialPath = await app.getElement('graph-cursor').getAttribute('d');

  await app.press('step');
  await app.waitForFrames(2);

  assert.notEqual(await app.getElement('graph-cursor').getAttribute('d'), initialPath);
});
