import { EventEmitter } from "node:events";
import { setImmediate } from "node:timers/promises";

import { deviceConnectivity } from "../connectivity";

const mockEvents = new EventEmitter();
const mockNetwork = { isConnected: true };

function mockAddListener(name: string, listener: () => void): object {
  mockEvents.on(name, listener);
  return { remove: () => mockEvents.off(name, listener) };
}

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ ...mockNetwork }),
  addNetworkStateListener: (listener: () => void) =>
    mockAddListener("network", listener),
}));
jest.mock("react-native", () => ({
  AppState: {
    addEventListener: (_type: string, listener: () => void) =>
      mockAddListener("appState", listener),
  },
}));

async function subscribe(
  isConnected: boolean,
): Promise<{ states: boolean[]; unsubscribe: () => void }> {
  mockNetwork.isConnected = isConnected;
  const states: boolean[] = [];
  const unsubscribe = deviceConnectivity.subscribe((isOnline) =>
    states.push(isOnline),
  );
  await setImmediate();
  return { states, unsubscribe };
}

afterEach(() => mockEvents.removeAllListeners());

test("the current state is reported, and then each change", async () => {
  const { states } = await subscribe(true);

  mockEvents.emit("network", { isConnected: false });

  expect(states).toEqual([true, false]);
});

test("a connection that returned without an event is reported in the foreground", async () => {
  const { states } = await subscribe(false);

  mockNetwork.isConnected = true;
  mockEvents.emit("appState", "active");
  await setImmediate();

  expect(states).toEqual([false, true]);
});

test("unsubscribing removes every native listener", async () => {
  const { unsubscribe } = await subscribe(true);

  unsubscribe();

  expect(mockEvents.eventNames()).toEqual([]);
});
