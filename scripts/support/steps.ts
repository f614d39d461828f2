export interface Step {
  name: string;
  run(): Promise<unknown>;
}

export interface Outcome {
  name: string;
  passed: boolean;
  seconds: number;
}

export const describeOutcome = ({ name, passed, seconds }: Outcome): string =>
  `${passed ? 'passed' : 'FAILED'}  ${seconds.toFixed(0).padStart(4)} s  ${name}`;

async function runStep({ name, run }: Step): Promise<Outcome> {
  console.log(`${name}…`);
  const startedAt = Date.now();
  const passed = await run().then(
    () => true,
    (error: Error) => {
      console.error(`\n${error.message}\n`);
      return false;
    },
  );
  const outcome = { name, passed, seconds: (Date.now() - startedAt) / 1000 };
  console.log(describeOutcome(outcome));
  return outcome;
}

/** Runs every step in order, `atOnce` at a time. A failure stops none of the others. */
export async function runSteps(steps: Step[], atOnce = 1): Promise<Outcome[]> {
  const waiting = steps.values();
  const outcomes: Outcome[] = [];
  const lane = async (): Promise<void> => {
    for (const step of waiting) outcomes.push(await runStep(step));
  };
  await Promise.all(Array.from({ length: atOnce }, lane));
  return outcomes;
}
