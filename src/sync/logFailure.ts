/** For work whose failure must not stop its caller. The result never rejects. */
export async function logFailure(description: string, work: Promise<unknown>): Promise<void> {
  try {
    await work;
  } catch (error) {
    console.warn(`${description} failed`, error);
  }
}
