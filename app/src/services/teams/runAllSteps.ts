/** Runs `steps` in order. A failure does not skip the later steps: the first error is thrown after the last one. */
export async function runAllSteps(steps: (() => Promise<unknown>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of steps) await runStep().catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}
