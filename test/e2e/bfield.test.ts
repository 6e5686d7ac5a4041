import { testInBrowser } from '../browser/testInBrowser';

testInBrowser('acceptance 6: a long press on one of two magnets leaves the other', async (app) => {
  await app.openSimulation('bfield');
  await app.tapCanvas({ x: 0.3, y: 0.5 });
  await app.tapCanvas({ x: 0.7, y: 0.5 });
  await app.waitForLabel('readout-magnetCount', / 2 \/ 10$/);

  await app.longPressCanvas({ x: 0.3, y: 0.5 });

  await app.waitForLabel('readout-magnetCount', / 1 \/ 10$/);
});

testInBrowser('dragging the handle turns the selected magnet', async (app) => {
  await app.openSimulation('bfield');
  await app.press('example-singleMagnet');
  await app.tapCanvas({ x: 0.5, y: 0.5 });

  await app.drag('canvas', { x: 0.66, y: 0.5 }, { x: 0.5, y: 0.3 }, 4);

  await app.waitForLabel('readout-fluxDensity', / 200 µT$/);
});
