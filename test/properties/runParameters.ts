/** `PROPERTY_RUN_COUNT` and `PROPERTY_SEED` in the environment replace the defaults. */
export function getRunParameters(defaultRunCount: number) {
  return {
    numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? defaultRunCount),
    seed: Number(process.env.PROPERTY_SEED ?? 1),
  };
}

/** The longest delay that `setTimeout` accepts, because the run count has no upper limit. */
export const PROPERTY_TIMEOUT_MS = 2 ** 31 - 1;
