import appJson from "../../../../app.json";
import { createAudioPlayers } from "../audioPlayers";

jest.mock("expo-video", () => ({ createVideoPlayer: () => ({}) }));

it("creates two separate players", () => {
  const { main, background } = createAudioPlayers();

  expect(main).not.toBe(background);
});

it.each(["main", "background"])("lets the %s player continue with the screen off", (name) => {
  expect(createAudioPlayers()[name]).toMatchObject({
    staysActiveInBackground: true,
    keepScreenOnWhilePlaying: false,
    audioMixingMode: "auto",
  });
});

it("has the config plugin option that staysActiveInBackground requires", () => {
  expect(appJson.expo.plugins).toContainEqual(["expo-video", { supportsBackgroundPlayback: true }]);
});
