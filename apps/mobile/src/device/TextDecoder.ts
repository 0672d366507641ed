import { TextDecoder } from "@exodus/bytes/encoding-lite.js";

// Expo's decoder knows only UTF-8, and a shapefile names its own code page.
Object.assign(globalThis, { TextDecoder });
