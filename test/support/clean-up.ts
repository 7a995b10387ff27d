const steps: (() => unknown)[] = [];

/** Runs a step when the current test ends, pass or fail. The last one registered runs first. */
export function afterTest(step: () => unknown) {
  steps.push(step);
}

afterEach(async () => {
  const failures = [];
  for (const step of steps.splice(0).reverse()) {
    await Promise.resolve()
      .then(step)
      .catch((failure) => failures.push(failure));
  }
  if (failures.length > 0) throw failures[0];
});
