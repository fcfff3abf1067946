import * as fc from "fast-check";

fc.configureGlobal({
  seed: Number(process.env.TEST_SEED ?? 2027),
  numRuns: Number(process.env.TEST_RUNS ?? 100),
});
