// A phone has no `Buffer`. If @exodus/bytes finds one while it loads, it takes Expo's UTF-8-only
// `TextDecoder` for Node's, and throws when it asks that decoder for UTF-16.
const nodeBuffer = globalThis.Buffer;
Reflect.deleteProperty(globalThis, 'Buffer');
jest.requireActual('@exodus/bytes/utf8.js');
globalThis.Buffer = nodeBuffer;
