/** Resolves with the first truthy result of `getValue`. */
export async function waitUntil(getValue, timeoutMs = 30_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await new Promise((resolve) => setTimeout(resolve, 25));
  }
  throw new Error(`The condition was not met within ${timeoutMs} ms: ${getValue}`);
}
