import { resolve } from "node:path";

import { createControlClient } from "../control/control-client";
import { runCommand, runScript, UsageError } from "./processes";
import { PLAYWRIGHT_SCRIPT, prepareTestStack } from "./test-stack";

const NARROW_OPTION = "--narrow";

runCommand(async () => {
  const isNarrow = process.argv.includes(NARROW_OPTION);
  const [outputDirectory, ...playwrightArguments] = process.argv
    .slice(2)
    .filter((argument) => argument !== NARROW_OPTION);
  if (!outputDirectory)
    throw new UsageError(
      `Usage: npm run screenshots -- OUTPUT_DIRECTORY [${NARROW_OPTION}] [FILE...]`,
    );

  const port = await prepareTestStack({ needsBrowser: true });
  await createControlClient({ host: "127.0.0.1", port })("seedData");
  process.env.NOTINHA_SCREENSHOT_DIRECTORY = resolve(
    process.env.INIT_CWD ?? ".",
    outputDirectory,
  );
  await runScript(PLAYWRIGHT_SCRIPT, [
    "test",
    `--project=${isNarrow ? "screenshots-narrow" : "screenshots"}`,
    ...playwrightArguments,
  ]);
});
