import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has none, and hucre looks for one as it loads.
globalThis.TextDecoder ??= TextDecoder;
