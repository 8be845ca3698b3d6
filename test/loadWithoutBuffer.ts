/** Hermes has no Buffer. A parser that finds one as it loads takes Expo's TextDecoder for Node's. */
export function loadWithoutBuffer(loadModule) {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  loadModule();
  globalThis.Buffer = Buffer;
}
