import { runCommand, runScript } from "./processes";
import { PLAYWRIGHT_SCRIPT, prepareTestStack } from "./test-stack";

runCommand(async () => {
  await prepareTestStack({ needsBrowser: true });
  await runScript(PLAYWRIGHT_SCRIPT, [
    "test",
    "--project=acceptance",
    ...process.argv.slice(2),
  ]);
});
