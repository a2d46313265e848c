import {
  DEFAULT_TEST_PORT,
  type StackAddress,
} from "../../dev/stack/addresses";

/** The stack that the test command started, or the running one that `NOTINHA_STACK_PORT` names. */
export function getTestStackAddress(): StackAddress {
  return {
    host: "127.0.0.1",
    port: Number(
      process.env.NOTINHA_STACK_PORT ??
        process.env.NOTINHA_TEST_PORT ??
        DEFAULT_TEST_PORT,
    ),
  };
}
