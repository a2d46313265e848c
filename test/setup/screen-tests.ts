import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

// The first call of a function waits for the emulator to start its process.
configure({ asyncUtilTimeout: 30_000 });

// The query cache's timers run for days, and would keep jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval,
});

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// FlashList renders no rows until it has measured a size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 44 }),
  };
});

// Transforming a module can block for longer than the emulator keeps an idle connection open.
const sendRequest = globalThis.fetch;
globalThis.fetch = (input, options) => {
  const headers = new Headers(options?.headers);
  headers.set("connection", "close");
  return sendRequest(input, { ...options, headers });
};
