// Runs under runWithBackend.mts: prints the test logins, and serves the dev entry.
import { spawnSync } from "node:child_process";

import { PORTS } from "../backendConfig";
import { TEST_LOGINS, TEST_PASSWORD } from "../seed/testLogins";

const loginLines = TEST_LOGINS.map(
  ({ email, description }) => `  ${email.padEnd(24)}${description}`,
);
console.log(`
Browser preview: http://localhost:${PORTS.metro}
Phone: open a development build (docs/development.md)

Test logins, with the password ${TEST_PASSWORD}
${loginLines.join("\n")}

Ctrl-C stops everything.
`);

const { status } = spawnSync(
  "expo",
  ["start", "dev", "--dev-client", `--port=${PORTS.metro}`, `--${process.env.BANDI_NETWORK}`],
  { stdio: "inherit" },
);
process.exit(status ?? 0);
