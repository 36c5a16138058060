// @exodus/bytes detects Node by its Buffer, and then expects Node's TextDecoder instead of Expo's UTF-8 one.
globalThis.TextDecoder = require('node:util').TextDecoder;
