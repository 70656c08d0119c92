/** Like `Promise.all`, but nothing is still running when it fails. */
export async function allFinished<T>(
  tasks: readonly Promise<T>[],
): Promise<T[]> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
