import "expo-router/testing-library";

import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

// The first call of a function waits for the emulator to start its process.
configure({ asyncUtilTimeout: 60_000 });

// The emulators' responses arrive at any time, so their updates cannot be wrapped in act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// The query cache's timers run for days, and would keep jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval,
});

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);

// expo-router's testing library installs this mock, which lacks the hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));

jest.mock("react-native-keyboard-controller", () => {
  const { createElement } = jest.requireActual("react");
  const mock = jest.requireActual("react-native-keyboard-controller/jest");
  return {
    ...mock,
    // The library's mock is a class, which FlashList would call as a function.
    KeyboardAwareScrollView: (props: object) =>
      createElement(mock.KeyboardAwareScrollView, props),
  };
});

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

const sendRequest = globalThis.fetch;
const requests: Promise<Response>[] = [];

globalThis.fetch = (input, options) => {
  const headers = new Headers(options?.headers);
  // Transforming a module can block for longer than the emulator keeps an idle connection open.
  headers.set("connection", "close");
  const request = sendRequest(input, { ...options, headers });
  requests.push(request);
  return request;
};

// The app does not abort its background requests, and an open socket would keep the worker from exiting.
afterAll(() => Promise.allSettled(requests));
