// What the storage services need of a browser and a phone. It has to be there before they load.
import { FakePhone } from './fake-phone';

export const device = {
  onClose: [],
  reset() {
    this.phone = new FakePhone();
    /** Answers whether a write to that table finds no room. */
    this.isFull = () => false;
  },
};
device.reset();

for (const method of ['add', 'put']) {
  const write = IDBObjectStore.prototype[method];
  IDBObjectStore.prototype[method] = function (...args) {
    if (device.isFull(this.name)) throw new DOMException('No room', 'QuotaExceededError');
    return write.apply(this, args);
  };
}

const stored = new Map();

Object.defineProperty(globalThis, 'localStorage', {
  value: {
    getItem: (key) => stored.get(key) ?? null,
    setItem: (key, value) => stored.set(key, value),
    removeItem: (key) => stored.delete(key),
    clear: () => stored.clear(),
  },
});

Object.assign(globalThis, {
  addEventListener: () => undefined,
  document: { addEventListener: () => undefined, removeEventListener: () => undefined },
  BroadcastChannel: class extends EventTarget {
    postMessage = () => undefined;
  },
  androidBridge: {},
  Capacitor: {
    PluginHeaders: device.phone.headers(),
    async nativePromise(...call) {
      const result = await device.phone.call(...call);
      if (result?.error) throw Object.assign(new Error(), result.error);
      return result;
    },
  },
});
