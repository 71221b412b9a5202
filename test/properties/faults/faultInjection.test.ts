import { isDeepStrictEqual } from 'node:util';
import type { AppData } from '../../../src/types/appData';
import { loadStoredData, runTrial, type Fault } from './injectFault';
import { createFixture, SCENARIOS, startScenario, type Scenario } from './scenarios';

/** Injects `fault` at each storage call of the scenario's action in turn. */
async function injectAtEachCall(scenario: Scenario, fault: Fault) {
  const fixture = await createFixture();
  const action = await scenario(fixture);
  const dataBefore = await loadStoredData(fixture.office.services.keyValueStore.values);
  const { callCount, storedData: dataAfter } = await runTrial(fixture.office, action);
  const trials = await Promise.all(
    Array.from({ length: callCount }, (_, callIndex) =>
      runTrial(fixture.office, action, { fault, callIndex }),
    ),
  );

  function classifyData(data: AppData) {
    if (isDeepStrictEqual(data, dataBefore)) {
      return 'before';
    }
    return isDeepStrictEqual(data, dataAfter) ? 'after' : 'mixed';
  }

  return { trials, classifyData };
}

/** Returns the stored state after each fault, in the order of the calls, separated by spaces. */
async function describeStoredStates(scenario: Scenario, ...faults: Fault[]): Promise<string> {
  const results = await Promise.all(faults.map(fault => injectAtEachCall(scenario, fault)));
  return results
    .flatMap(({ trials, classifyData }) => trials.map(trial => classifyData(trial.storedData)))
    .join(' ');
}

describe.each(Object.entries(SCENARIOS))('%s', (_name, scenario) => {
  test('leaves the data as before or as after, when the app is killed at any storage call', async () => {
    const states = await describeStoredStates(scenario, 'killBeforeCall', 'killAfterCall');

    expect(states).toMatch(/^before( before| after)* after$/);
  });

  test('shows what is stored, as before or as after, when any storage call fails', async () => {
    const { trials, classifyData } = await injectAtEachCall(scenario, 'failure');

    const states = trials.map(
      ({ shownData, storedData }) => `${classifyData(shownData)}/${classifyData(storedData)}`,
    );

    expect(states.join(' ')).toMatch(/^before\/before( before\/before| after\/after)*$/);
  });

  test('succeeds on a retry, when any storage call has failed', async () => {
    const { trials, classifyData } = await injectAtEachCall(scenario, 'failure');

    const retriedData = await Promise.all(trials.map(trial => trial.retry()));

    expect(new Set(retriedData.map(classifyData))).toEqual(new Set(['after']));
  });
});

test.each(['failure', 'killBeforeCall', 'killAfterCall'] as const)(
  'keeps the data with a %s at any storage call of the start',
  async fault => {
    expect(await describeStoredStates(startScenario, fault)).toMatch(/^before( before)+$/);
  },
);
