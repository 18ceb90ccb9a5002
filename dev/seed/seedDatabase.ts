import countBy from "lodash/countBy";

import { type Entry, getHashtagId, isEntryPublic } from "@bandi/domain";

import { PROJECT_ID } from "../backendConfig";
import { auth, firestore } from "./adminApp";
import { buildEntryDocuments } from "./buildEntryDocuments";
import { buildUserDocuments } from "./buildUserDocuments";
import { SEED_USERS } from "./data";
import { readDocuments, writeDocuments } from "./documentStore";
import { seedCatalogue } from "./seedCatalogue";
import { TEST_PASSWORD } from "./testLogins";

async function seedAuthAccounts(): Promise<void> {
  const { users: existingAccounts } = await auth.getUsers(
    SEED_USERS.map(({ id }) => ({ uid: id })),
  );
  const missingUsers = SEED_USERS.filter(
    ({ id }) => !existingAccounts.some(({ uid }) => uid === id),
  );
  await Promise.all(
    missingUsers.map(({ id }) =>
      auth.createUser({ uid: id, email: `${id}@example.com`, password: TEST_PASSWORD }),
    ),
  );
}

/**
 * The Functions emulator serves `PROJECT_ID` alone. There, `updateEmpathyCount` adds 1 for each
 * empathy that the seed creates, so `empathyCount` must start at the number already stored.
 */
async function getInitialEntries(entries: Entry[]): Promise<Entry[]> {
  if (auth.app.options.projectId !== PROJECT_ID) {
    return entries;
  }
  const storedCounts = countBy(await readDocuments("empathies"), "entryId");
  return entries.map((entry) => ({ ...entry, empathyCount: storedCounts[entry.id] ?? 0 }));
}

/** The seed resets `wattBalance`, so transactions from before this run must not remain. */
async function deleteTransactions(userId: string): Promise<void> {
  const snapshot = await firestore
    .collection("wattTransactions")
    .where("userId", "==", userId)
    .get();
  const batch = firestore.batch();
  snapshot.forEach((document) => batch.delete(document.ref));
  await batch.commit();
}

/** Counts the stored entries, which include those written in the app since an earlier run. */
async function seedHashtags(): Promise<void> {
  const entries = await readDocuments("entries");
  const names = entries.flatMap((entry) =>
    entry.status !== "deleted" && isEntryPublic(entry) ? entry.hashtags : [],
  );
  const hashtags = Object.entries(countBy(names)).map(([name, postCount]) => ({
    id: getHashtagId(name),
    name,
    postCount,
  }));
  await writeDocuments({ hashtags });
}

/** Writes the catalogue, the accounts and their history. A second run overwrites the first. */
export async function seedDatabase(): Promise<void> {
  const now = Date.now();
  const entryDocuments = buildEntryDocuments(now);

  await seedCatalogue();
  await seedAuthAccounts();
  for (const seedUser of SEED_USERS) {
    await deleteTransactions(seedUser.id);
    await writeDocuments(buildUserDocuments(seedUser, entryDocuments, now));
  }
  await writeDocuments({
    ...entryDocuments,
    entries: await getInitialEntries(entryDocuments.entries),
  });
  await seedHashtags();
}
