import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';

// A polyfill: the phone's own TextDecoder reads only UTF-8.
Object.assign(globalThis, { TextDecoder });

/** Reads UTF-8, Windows-1252, and UTF-16 with a byte order mark. */
export const decodeText = (bytes: Uint8Array) => ensureString(bytes);
