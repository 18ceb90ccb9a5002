import { getUnlockId } from "@bandi/domain";

import { connectNewUser, setUpClients } from "./support/clients";
import { buildMeditation, buildSession } from "../../../../dev/documentBuilders";
import { writeDocuments } from "../../../../functions/__tests__/support/database";

const CATALOGUE = [
  buildMeditation({ id: "paid", createdAt: 1, priceWatts: 50 }),
  buildMeditation({ id: "free", createdAt: 2, priceWatts: 0 }),
  buildMeditation({ id: "deactivated", createdAt: 3, priceWatts: 50, isActive: false }),
];

let userId;
let meditations;

function buildAudio(id) {
  return { id, audioKey: `guided/${id}.m4a`, captions: [] };
}

function createUnlock(ownerId, meditationId) {
  const id = getUnlockId(ownerId, meditationId);
  return writeDocuments("unlocks", [{ id, userId: ownerId, meditationId, createdAt: 0 }]);
}

setUpClients();
beforeAll(async () => {
  await writeDocuments("meditations", CATALOGUE);
  await writeDocuments("meditationAudio", ["paid", "free", "deactivated"].map(buildAudio));
});
beforeEach(async () => {
  ({ userId, meditations } = await connectNewUser());
});

describe("fetchMeditations", () => {
  it("returns the catalogue oldest first, with its deactivated items", async () => {
    expect(await meditations.fetchMeditations()).toEqual(CATALOGUE);
  });
});

describe("fetchAudio", () => {
  it("returns the audio of a free item", async () => {
    expect(await meditations.fetchAudio("free")).toEqual(buildAudio("free"));
  });

  it.each(["paid", "deactivated"])("returns the audio of an unlocked %s item", async (id) => {
    await createUnlock(userId, id);

    expect(await meditations.fetchAudio(id)).toEqual(buildAudio(id));
  });

  it.each(["paid", "unknown"])("rejects the %s item without an unlock", async (id) => {
    await expect(meditations.fetchAudio(id)).rejects.toThrow(`${id} is missing or locked`);
  });
});

describe("fetchUnlockedIds", () => {
  it("returns only the user's own unlocks", async () => {
    await createUnlock(userId, "paid");
    await createUnlock("member", "deactivated");

    expect(await meditations.fetchUnlockedIds(userId)).toEqual(["paid"]);
  });
});

describe("fetchSessions", () => {
  const january = { startDate: "2027-01-01", endDate: "2027-01-31" };

  it("returns the user's sessions in the range, with both ends", async () => {
    const dates = ["2026-12-31", "2027-01-01", "2027-01-31", "2027-02-01"];
    const sessions = dates.map((localDate) => buildSession({ userId, localDate }));
    await writeDocuments("sessions", [...sessions, buildSession({ localDate: "2027-01-15" })]);

    expect(await meditations.fetchSessions(userId, january)).toEqual([sessions[1], sessions[2]]);
  });

  it("refuses the sessions of another user", async () => {
    const sessionsPromise = meditations.fetchSessions("member", january);

    await expect(sessionsPromise).rejects.toMatchObject({ reason: "permission-denied" });
  });
});
