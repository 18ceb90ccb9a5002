import { Asset } from "expo-asset";
import noop from "lodash/noop";

import type { MediaStore } from "@/services/Services";

import { AUDIO_ASSETS } from "../catalogue/audioAssets";

function getAsset(audioKey: string): Asset {
  const assetId = AUDIO_ASSETS[audioKey];
  if (assetId === undefined) {
    throw new Error(`The sample catalogue has no audioKey ${audioKey}`);
  }
  return Asset.fromModule(assetId);
}

export const sampleMediaStore: MediaStore = {
  getUrl(audioKey) {
    const { localUri, uri } = getAsset(audioKey);
    return localUri ?? uri;
  },
  async download(audioKey) {
    await getAsset(audioKey).downloadAsync();
  },
  // expo-asset manages the cache of bundled assets.
  clearCache: noop,
};
