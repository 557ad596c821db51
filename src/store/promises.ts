export function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}

/** For maintenance that the next launch repeats, whose failure must not fail the user's action. */
export async function logRejection(taskName: string, promise: Promise<unknown>): Promise<void> {
  try {
    await promise;
  } catch (error) {
    console.warn(`${taskName} failed`, error);
  }
}
