import { getControlUrl, type StackAddress } from "../stack/addresses";
import type { ControlCommands } from "./commands";

type InputParameters<Command extends (...parameters: never[]) => unknown> =
  Parameters<Command> extends [unknown, ...infer Rest] ? Rest : [];

export type CallControl = <Name extends keyof ControlCommands>(
  name: Name,
  ...input: InputParameters<ControlCommands[Name]>
) => Promise<Awaited<ReturnType<ControlCommands[Name]>>>;

export function createControlClient(address: StackAddress): CallControl {
  return async (name, ...[input]) => {
    const response = await fetch(getControlUrl(address), {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ name, input }),
    });
    if (!response.ok)
      throw new Error(`Command ${name} failed: ${await response.text()}`);
    return response.json();
  };
}
