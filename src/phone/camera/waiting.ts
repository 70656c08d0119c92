const POLL_MS = 20;

export function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Settles as the work does, or fails when the time is up. */
export function within<T>(ms: number, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error("The camera didn't respond")),
      ms,
    );
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** False if it hasn't come true in this time. */
export async function becomesTrue(
  ms: number,
  test: () => boolean,
): Promise<boolean> {
  for (let waited = 0; waited < ms && !test(); waited += POLL_MS)
    await pause(POLL_MS);
  return test();
}
