const { TestEnvironment } = require("jest-environment-node");

/** Native addons such as onnxruntime-node create typed arrays outside jest's sandbox and check them with instanceof. */
module.exports = class NativeAddonEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, { ArrayBuffer, Float32Array, Uint8Array });
  }
};
