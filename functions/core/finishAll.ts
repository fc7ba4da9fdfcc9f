/** Lets every piece of work end, and only then throws the first failure. */
export async function finishAll(work: (Promise<unknown> | undefined)[]) {
  await Promise.allSettled(work);
  await Promise.all(work);
}
