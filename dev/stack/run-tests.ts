import { runCommand, runScript } from "./processes";
import { PLAYWRIGHT_SCRIPT, prepareTestStack } from "./test-stack";

// With arguments, only the jest tests that they select run.
runCommand(async () => {
  const jestArguments = process.argv.slice(2);
  const needsBrowser = jestArguments.length === 0;
  await prepareTestStack({ needsBrowser });
  await runScript("jest/bin/jest", jestArguments);
  if (needsBrowser)
    await runScript(PLAYWRIGHT_SCRIPT, ["test", "--project=acceptance"]);
});
