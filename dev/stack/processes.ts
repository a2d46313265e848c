import {
  type ChildProcess,
  spawn,
  type SpawnOptions,
} from "node:child_process";
import { once } from "node:events";

/** An error that the developer can correct, reported as one line without a stack trace. */
export class UsageError extends Error {}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function waitForExit(child: ChildProcess): Promise<number> {
  if (isRunning(child)) await once(child, "exit");
  return child.exitCode ?? 1;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (isRunning(child)) child.kill("SIGINT");
  await waitForExit(child);
}

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let shutdown: Promise<never> | undefined;

/** Registers `cleanup` to run when the command ends. Cleanups run in reverse order. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

function exitAfterCleanup(exitCode: number): Promise<never> {
  shutdown ??= (async () => {
    while (cleanups.length > 0)
      await Promise.resolve().then(cleanups.pop()).catch(console.error);
    process.exit(exitCode);
  })();
  return shutdown;
}

/** Runs a command's main function, then the cleanups, also after an error or Ctrl-C. */
export function runCommand(main: () => Promise<unknown>): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => exitAfterCleanup(130));
  main().then(
    () => exitAfterCleanup(0),
    (error) => {
      if (!shutdown)
        console.error(error instanceof UsageError ? error.message : error);
      return exitAfterCleanup(1);
    },
  );
}

type ScriptOptions = Omit<SpawnOptions, "env"> & {
  /** Added to this process's environment. */
  env?: Record<string, string>;
};

/** Starts a package's command line script, such as `jest/bin/jest`, and stops it when the command ends. */
export function startScript(
  modulePath: string,
  scriptArguments: string[],
  { env, ...options }: ScriptOptions = {},
): ChildProcess {
  const child = spawn(
    process.execPath,
    [require.resolve(modulePath), ...scriptArguments],
    { stdio: "inherit", env: { ...process.env, ...env }, ...options },
  );
  addCleanup(() => stopProcess(child));
  return child;
}

export async function runScript(
  ...parameters: Parameters<typeof startScript>
): Promise<void> {
  const exitCode = await waitForExit(startScript(...parameters));
  if (exitCode !== 0)
    throw new UsageError(`${parameters[0]} exited with code ${exitCode}.`);
}
