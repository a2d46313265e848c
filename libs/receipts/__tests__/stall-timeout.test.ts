import {
  runWithStallTimeout,
  STALL_TIMEOUT_MS,
  type TransferMonitor,
} from "../stall-timeout";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Reports progress `stepCount` times, `stepMs` apart, unless it is aborted. */
function createTransfer(stepCount: number, stepMs: number) {
  return async ({ signal, onProgress }: TransferMonitor): Promise<string> => {
    for (let step = 0; step < stepCount; step += 1) {
      await jest.advanceTimersByTimeAsync(stepMs);
      signal.throwIfAborted();
      onProgress();
    }
    return "complete";
  };
}

test("a slow transfer that keeps progressing outlasts the timeout", async () => {
  const result = runWithStallTimeout(createTransfer(5, STALL_TIMEOUT_MS - 1));

  await expect(result).resolves.toBe("complete");
});

test("a stalled transfer is aborted as a timeout", async () => {
  const result = runWithStallTimeout(createTransfer(1, STALL_TIMEOUT_MS));

  await expect(result).rejects.toMatchObject({ code: "timeout" });
});

test("a network failure is reported as offline", async () => {
  const result = runWithStallTimeout(() =>
    Promise.reject(new Error("Connection reset")),
  );

  await expect(result).rejects.toMatchObject({ code: "offline" });
});
