import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { auth } from "../../src/common/firebase";
import { createTestUser, getDocument } from "../support/database";

function runSetRole(...scriptArguments) {
  const npmArguments = ["run", "set-role", "--workspace", "functions", "--", ...scriptArguments];
  // Jest's process.env is a copy, which holds the emulator addresses.
  return promisify(execFile)("npm", npmArguments, { env: process.env });
}

it("sets the role of the user with the given e-mail address", async () => {
  const user = await createTestUser({ role: "member" });
  await auth.createUser({ uid: user.id, email: "mina@example.com" });

  await runSetRole("mina@example.com", "moderator");

  expect(await getDocument("users", user.id)).toMatchObject({ role: "moderator" });
});

it("prints the usage for an unknown role", async () => {
  await expect(runSetRole("mina@example.com", "admin")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("<email> <member|moderator>"),
  });
});
