/** Resolves with the first truthy result of `getValue`. The timeout allows for cold starts of emulated functions. */
export async function waitUntil(getValue, timeoutMs = 120_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await new Promise((resolve) => setTimeout(resolve, 25));
  }
  throw new Error(`The condition was not met within ${timeoutMs} ms: ${getValue}`);
}
