import { runCommand, runScript } from "./processes";
import { PLAYWRIGHT_SCRIPT, prepareTestStack } from "./test-stack";

// With arguments, only the jest tests that they select run.
runCommand(async () => {
  const jestArguments = process.argv.slice(2);
  await prepareTestStack();
  await runScript("jest/bin/jest", jestArguments);
  if (jestArguments.length === 0)
    await runScript(PLAYWRIGHT_SCRIPT, ["test", "--project=acceptance"]);
});
