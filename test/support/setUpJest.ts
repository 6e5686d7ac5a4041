import fc from 'fast-check';

fc.configureGlobal({ seed: 20270110, numRuns: 100 });

let consoleProblems = [];

beforeEach(() => {
  consoleProblems = [];
  for (const method of ['error', 'warn'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleProblems.push(values.map(String).join(' ')));
  }
});

afterEach(() => {
  expect(consoleProblems).toEqual([]);
});
