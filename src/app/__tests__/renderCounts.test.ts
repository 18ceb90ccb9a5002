import times from "lodash/times";

import * as entryHeaderModule from "@/components/entries/EntryHeader";
import * as soundRowModule from "@/components/meditations/SoundRow";
import * as virtualListModule from "@/ui/list/VirtualList";

import {
  advancePlayback,
  enterText,
  launchApp,
  pressControls,
  setAppState,
} from "./support/appDriver";
import { buildPost, RAIN } from "./support/fixtures";

const POSTS = times(3, (index) => buildPost({ body: `Post ${index}`, empathyCount: index * 10 }));

// A card's header is not memoized, so it renders whenever its card does.
const renderCard = jest.spyOn(entryHeaderModule, "default");
const renderList = jest.spyOn(virtualListModule, "default");
const renderSoundRow = jest.spyOn(soundRowModule, "default");

async function launchAndResetCounts(...controlNames) {
  const services = await launchApp({ entries: POSTS });
  await pressControls("Sounds", "Feed", ...controlNames);
  for (const renderComponent of [renderCard, renderList, renderSoundRow]) {
    expect(renderComponent).toHaveBeenCalled();
    renderComponent.mockClear();
  }
  return services;
}

function getRenderCounts() {
  return {
    cards: renderCard.mock.calls.length,
    lists: renderList.mock.calls.length,
    soundRows: renderSoundRow.mock.calls.length,
  };
}

it("renders one card for an empathy tap", async () => {
  await launchAndResetCounts();

  await pressControls("I feel this too · 10");

  expect(renderCard.mock.calls.map(([{ entry }]) => entry.body)).toEqual(["Post 1"]);
});

it("renders no list for a keystroke in the Composer or the save of its draft", async () => {
  await launchAndResetCounts("Write");

  await enterText("Your entry", "a");
  await setAppState("background");

  expect(getRenderCounts()).toEqual({ cards: 0, lists: 0, soundRows: 0 });
});

it("renders no list for a keystroke in a comment", async () => {
  await launchAndResetCounts("Post 1");

  await enterText("Say something kind…", "a");

  expect(getRenderCounts()).toEqual({ cards: 0, lists: 0, soundRows: 0 });
});

it("renders no list for playback ticks", async () => {
  const services = await launchAndResetCounts("Sounds", RAIN.title, "Minimise");

  await advancePlayback(services, 5);

  expect(services.audioPlayers.main.currentTime).toBe(5);
  expect(getRenderCounts()).toEqual({ cards: 0, lists: 0, soundRows: 0 });
});
