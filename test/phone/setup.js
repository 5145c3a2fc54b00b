const { TextDecoder } = require('node:util');

/** Skia's own environment loads it outside Jest's realm, where it rejects the tests' arrays. */
async function loadCanvasKit() {
  const expoTextDecoder = globalThis.TextDecoder;
  // CanvasKit creates a UTF-16 decoder while it loads. Expo's polyfill has only UTF-8.
  globalThis.TextDecoder = TextDecoder;
  const canvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();
  globalThis.TextDecoder = expoTextDecoder;
  return canvasKit;
}

module.exports = async function setUpPhoneGlobals() {
  globalThis.CanvasKit = await loadCanvasKit();

  // A phone has no Buffer. Libraries that find one take Node's code paths.
  delete globalThis.Buffer;

  // jest-expo's module for expo-video lacks the player class, without which the import throws.
  globalThis.expo.modules.ExpoVideo = {
    VideoPlayer: class extends globalThis.expo.SharedObject {
      play() {}
      pause() {}
      release() {}
    },
  };
};
