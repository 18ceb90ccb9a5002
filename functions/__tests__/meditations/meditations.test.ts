import { randomUUID } from "node:crypto";

import { buildMeditation } from "../../../dev/documentBuilders";
import {
  callCompleteSession,
  callSaveMeditation,
  callUnlockMeditation,
  expectRefusal,
} from "../support/callables";
import { DAY_MS, NOW, setClock } from "../support/clock";
import {
  createTestMeditation,
  createTestUser,
  findDocuments,
  getDocument,
  getTransactionAmounts,
  getWattBalance,
  writeDocuments,
} from "../support/database";

let user;
let freeMeditation;
let paidMeditation;

beforeEach(async () => {
  setClock(NOW);
  [user, freeMeditation, paidMeditation] = await Promise.all([
    createTestUser({ wattBalance: 120 }),
    createTestMeditation({ priceWatts: 0, durationSec: 600 }),
    createTestMeditation({ priceWatts: 50 }),
  ]);
});

describe("unlockMeditation", () => {
  it("stores the unlock", async () => {
    await callUnlockMeditation(user, paidMeditation);

    expect(await findDocuments("unlocks", { userId: user.id })).toEqual([
      {
        id: `${user.id}_${paidMeditation.id}`,
        userId: user.id,
        meditationId: paidMeditation.id,
        createdAt: NOW,
      },
    ]);
  });

  it("may spend the whole balance", async () => {
    await callUnlockMeditation(user, await createTestMeditation({ priceWatts: 120 }));

    expect(await getWattBalance(user)).toBe(0);
  });

  it("changes nothing when wattBalance is below priceWatts", async () => {
    user = await createTestUser({ wattBalance: 49 });

    await expectRefusal(callUnlockMeditation(user, paidMeditation), "insufficient-balance");
    expect(await getWattBalance(user)).toBe(49);
    expect(await findDocuments("unlocks", { userId: user.id })).toEqual([]);
  });

  it("rejects a price other than the stored one", async () => {
    const unlockPromise = callUnlockMeditation(user, { ...paidMeditation, priceWatts: 30 });

    await expectRefusal(unlockPromise, "price-changed");
  });

  it("rejects a free meditation", async () => {
    await expectRefusal(callUnlockMeditation(user, freeMeditation), "already-unlocked");
  });

  it("rejects a deactivated meditation", async () => {
    const meditation = await createTestMeditation({ priceWatts: 50, isActive: false });

    await expectRefusal(callUnlockMeditation(user, meditation), "not-found");
  });
});

describe("completeSession", () => {
  it("stores a completed session, with startedAt capped at the server's time", async () => {
    const sessionId = randomUUID();

    await callCompleteSession(user, freeMeditation, {
      sessionId,
      listenedSec: 300,
      startedAt: NOW + DAY_MS,
    });

    expect(await getDocument("sessions", sessionId)).toEqual({
      id: sessionId,
      userId: user.id,
      meditationId: freeMeditation.id,
      startedAt: NOW,
      listenedSec: 300,
      completed: true,
      localDate: "2027-01-10",
    });
  });

  it("rewards a repeated request once", async () => {
    const sessionId = randomUUID();
    await callCompleteSession(user, freeMeditation, { sessionId });

    const response = await callCompleteSession(user, freeMeditation, { sessionId });

    expect(response).toEqual({ earnedWatts: 5 });
    expect(await getTransactionAmounts(user)).toEqual([5]);
  });

  it("accepts an unlocked meditation that was deactivated since", async () => {
    await callUnlockMeditation(user, paidMeditation);
    await writeDocuments("meditations", [{ ...paidMeditation, isActive: false }]);

    expect(await callCompleteSession(user, paidMeditation)).toEqual({ earnedWatts: 5 });
  });

  it("rejects a locked meditation", async () => {
    await expectRefusal(callCompleteSession(user, paidMeditation), "meditation-locked");
  });

  it.each([
    [{ listenedSec: 299 }, "session-too-short"],
    [{ meditationId: "missing" }, "not-found"],
    [{ userId: "other" }, "user-mismatch"],
  ])("rejects %j as %s", async (overrides, reason) => {
    await expectRefusal(callCompleteSession(user, freeMeditation, overrides), reason);
  });

  it("rejects the session id of another user", async () => {
    const sessionId = randomUUID();
    await callCompleteSession(await createTestUser(), freeMeditation, { sessionId });

    await expectRefusal(callCompleteSession(user, freeMeditation, { sessionId }), "id-conflict");
  });
});

describe("saveMeditation", () => {
  const firstCaption = { startSec: 0, text: "Breathe in.", textKo: "들이쉬세요." };
  const secondCaption = { startSec: 8, text: "Breathe out.", textKo: "내쉬세요." };
  let moderator;
  let meditation;

  beforeEach(async () => {
    moderator = await createTestUser({ role: "moderator" });
    meditation = buildMeditation({ createdAt: NOW });
    await callSaveMeditation(moderator, meditation, {
      audioKey: "first.m4a",
      captions: [secondCaption, firstCaption],
    });
  });

  it("keeps the audio key out of the catalogue", async () => {
    expect(await getDocument("meditations", meditation.id)).toEqual(meditation);
  });

  it("stores the audio key with the captions in time order", async () => {
    expect(await getDocument("meditationAudio", meditation.id)).toEqual({
      id: meditation.id,
      audioKey: "first.m4a",
      captions: [firstCaption, secondCaption],
    });
  });

  it("keeps createdAt through an edit", async () => {
    setClock(NOW + DAY_MS);

    await callSaveMeditation(moderator, meditation, { isActive: false });

    const storedMeditation = await getDocument("meditations", meditation.id);
    expect(storedMeditation).toMatchObject({ isActive: false, createdAt: NOW });
  });

  it.each([
    ["keeps", "first.m4a", [firstCaption, secondCaption]],
    ["clears", "second.m4a", []],
  ])("%s the captions when %s is saved without any", async (_effect, audioKey, captions) => {
    await callSaveMeditation(moderator, meditation, { audioKey, captions: null });

    expect(await getDocument("meditationAudio", meditation.id)).toMatchObject({ captions });
  });

  it.each([-1, 201, 0.5])("rejects priceWatts %d", async (priceWatts) => {
    const savePromise = callSaveMeditation(moderator, meditation, { priceWatts });

    await expectRefusal(savePromise, "invalid-request");
  });
});
