// Where it finds Buffer, @exodus/bytes takes TextDecoder for Node's. Here that is Expo's, which knows
// only UTF-8. A phone has no Buffer, so the library makes its choice without one.
const { Buffer } = globalThis;
delete globalThis.Buffer;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;
