// Runs with Application Default Credentials, against the project that GCLOUD_PROJECT names.
import { ROLES } from "@bandi/domain";

import { getRef } from "../src/common/documents";
import { auth } from "../src/common/firebase";

const USAGE = `Usage: npm run set-role --workspace functions -- <email> <${ROLES.join("|")}>`;

async function setRole([email, roleName]: string[]): Promise<void> {
  const role = ROLES.find((name) => name === roleName);
  if (!email || !role) {
    throw new Error(USAGE);
  }

  const { uid } = await auth.getUserByEmail(email);
  const userSnapshot = await getRef("users", uid).get();
  if (!userSnapshot.exists) {
    throw new Error(`${email} has no users document, because onboarding is not finished`);
  }
  await userSnapshot.ref.update({ role });
  console.log(`Set the role of ${email} (${uid}) to ${role}`);
}

setRole(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
