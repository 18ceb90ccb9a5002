import { fireEvent, screen } from "@testing-library/react-native";

import { CancellationError, ConnectionError, RefusalError } from "@/lib/errors";

import {
  advancePlayback,
  advanceTime,
  getControl,
  killAndRelaunchApp,
  launchApp,
  pressControls,
  runAction,
  setOnline,
} from "./support/appDriver";
import { GROUNDING, LONG_VIEW, MEMBER, NOW, RAIN } from "./support/fixtures";

describe("the Player", () => {
  async function startMeditation() {
    const services = await launchApp();
    await pressControls("Meditate", GROUNDING.title);
    return services;
  }

  function fireSliderEvent(label, eventName, value) {
    return runAction(() =>
      fireEvent(screen.getByLabelText(label), eventName, { nativeEvent: { value } }),
    );
  }

  it("plays without waiting for the download", async () => {
    const { audioPlayers, mediaStore } = await launchApp();
    mediaStore.download.mockReturnValue(new Promise(() => {}));

    await pressControls("Meditate", GROUNDING.title);

    expect(mediaStore.download).toHaveBeenCalledWith("grounding.m4a");
    expect(audioPlayers.main.playing).toBe(true);
  });

  it("shows the caption of the position after a skip", async () => {
    await startMeditation();

    await pressControls("Forward 15 seconds");

    expect(screen.getByText("Feel the floor.")).toBeOnTheScreen();
  });

  it("seeks only when a drag of the slider ends", async () => {
    const { audioPlayers } = await startMeditation();
    await fireSliderEvent("Position", "RNCSliderSlidingStart", 0);

    await fireSliderEvent("Position", "RNCSliderValueChange", 20);
    expect(audioPlayers.main.currentTime).toBe(0);
    await fireSliderEvent("Position", "RNCSliderSlidingComplete", 30);

    expect(audioPlayers.main.currentTime).toBe(30);
  });

  it("seeks when a screen reader adjusts the slider, which starts no drag", async () => {
    const { audioPlayers } = await startMeditation();

    await fireSliderEvent("Position", "RNCSliderValueChange", 20);

    expect(audioPlayers.main.currentTime).toBe(20);
  });

  it("plays a background sound at the chosen volume", async () => {
    const { audioPlayers } = await startMeditation();

    await pressControls("Background sound: None", RAIN.title);
    await fireSliderEvent("Background volume", "RNCSliderValueChange", 0.8);

    expect(audioPlayers.background).toMatchObject({ playing: true, volume: 0.8 });
  });

  it("deselects a background sound that fails", async () => {
    const { audioPlayers } = await startMeditation();
    await pressControls("Background sound: None", RAIN.title);

    await runAction(() => audioPlayers.background.failPlayback());

    expect(screen.getByText("Couldn't play the background sound")).toBeOnTheScreen();
    expect(getControl("Background sound: None")).toBeOnTheScreen();
  });

  it("records a session that was completed offline when the connection returns", async () => {
    const services = await startMeditation();
    await setOnline(false);
    await advancePlayback(services, 54);
    expect(screen.getByText("Session complete · Waiting to sync")).toBeOnTheScreen();

    await setOnline(true);

    expect(screen.getByText("Session complete · +5 watts")).toBeOnTheScreen();
  });

  it("plays a finished meditation again from its start", async () => {
    const services = await startMeditation();
    await advancePlayback(services, 60);

    await pressControls("Play again");

    expect(services.audioPlayers.main).toMatchObject({ playing: true, currentTime: 0 });
  });

  it("offers a retry after a playback error", async () => {
    const { audioPlayers } = await startMeditation();
    await runAction(() => audioPlayers.main.failPlayback());
    expect(screen.getByText("Couldn't play this — retry")).toBeOnTheScreen();

    await pressControls("Retry");

    expect(audioPlayers.main.playing).toBe(true);
  });

  it("is controlled by the mini player on another tab", async () => {
    const { audioPlayers } = await startMeditation();

    await pressControls("Minimise", "Feed", "Pause");
    expect(audioPlayers.main.playing).toBe(false);
    await pressControls("Play");

    expect(audioPlayers.main.playing).toBe(true);
  });

  it("plays a track offline after a restart", async () => {
    const services = await startMeditation();
    await advanceTime(1000);
    await setOnline(false);
    await killAndRelaunchApp(services);

    await pressControls("Meditate", GROUNDING.title);

    expect(getControl("Pause")).toBeOnTheScreen();
  });

  it("stops when the user signs out", async () => {
    const { audioPlayers, auth } = await startMeditation();

    await runAction(auth.signOut);

    expect(audioPlayers.main).toMatchObject({ playing: false, source: null });
  });
});

describe("Sounds", () => {
  it("filters by genre", async () => {
    await launchApp();

    await pressControls("Sounds", "Hip-hop");

    expect(screen.getByText("No sounds here yet")).toBeOnTheScreen();
  });

  it("starts the sleep timer with the sound", async () => {
    await launchApp();

    await pressControls("Sounds", "30 min", RAIN.title, "Sleep timer");

    expect(screen.getByText("Fades out at 7:30 pm")).toBeOnTheScreen();
  });
});

describe("an unlock", () => {
  it("is requested at the shown price, and then plays", async () => {
    const { audioPlayers, callables } = await launchApp({ user: { ...MEMBER, wattBalance: 50 } });

    await pressControls("Meditate", LONG_VIEW.title, "Unlock");

    expect(callables.unlockMeditation.mock.lastCall[0].expectedPriceWatts).toBe(50);
    expect(audioPlayers.main.source.uri).toBe("file:///long-view.m4a");
  });

  it("leads to the Wallet when the balance is too low", async () => {
    const { callables } = await launchApp();
    callables.unlockMeditation.mockRejectedValue(new RefusalError("insufficient-balance", "40"));

    await pressControls("Meditate", LONG_VIEW.title, "Unlock");
    expect(screen.getByText(/^Not enough watts yet/)).toBeOnTheScreen();
    await pressControls("Get watts");

    expect(screen.getByTestId("watt-balance")).toHaveTextContent("40 watts");
  });
});

describe("the Wallet", () => {
  const BUY_CONTROLS = [/^Balance/, "Buy 300 watts · ₩3,900"];

  it("names the meditation of an unlock", async () => {
    const unlock = { id: "1", amount: -50, reason: "unlock", refId: LONG_VIEW.id, createdAt: NOW };
    await launchApp({ transactions: [unlock] });

    await pressControls(/^Balance/);

    expect(screen.getByText("The long view · 20 Jan, 7:00 pm")).toBeOnTheScreen();
  });

  it("has the server verify a purchase", async () => {
    const { callables } = await launchApp();

    await pressControls(...BUY_CONTROLS);

    expect(callables.verifyPurchase).toHaveBeenCalledWith({ receipt: "receipt" });
    expect(screen.getByText("300 watts added. Thank you!")).toBeOnTheScreen();
  });

  it("shows a paid purchase as pending when its verification times out", async () => {
    const { callables } = await launchApp();
    callables.verifyPurchase.mockRejectedValue(new ConnectionError("timeout"));

    await pressControls(...BUY_CONTROLS);

    expect(screen.getByText(/^Your watts will arrive/)).toBeOnTheScreen();
  });

  it("shows no error for a cancelled purchase", async () => {
    const { billing } = await launchApp();
    billing.buy.mockRejectedValue(new CancellationError("cancelled"));

    await pressControls(...BUY_CONTROLS);

    expect(screen.queryByText(/didn't work/)).not.toBeOnTheScreen();
  });

  it("starts no payment without a connection", async () => {
    const { billing } = await launchApp();
    await setOnline(false);

    await pressControls(...BUY_CONTROLS);

    expect(billing.buy).not.toHaveBeenCalled();
  });
});
