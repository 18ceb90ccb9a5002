import { File } from "expo-file-system";

import { createDeferred } from "@/__tests__/support/createDeferred";

import { HttpMediaStore } from "../HttpMediaStore";
import { emptyCacheDirectory, listCachedFiles } from "./support/cacheFiles";

const BASE_URL = "https://media.example.com";
const AUDIO_BYTES = "0123456789";

const downloadFile = jest.spyOn(File, "downloadFileAsync");

/** The next download writes half of its bytes, and then waits for the returned deferred. */
function suspendNextDownload() {
  const remainder = createDeferred();
  downloadFile.mockImplementationOnce(async (_url, file) => {
    file.write(AUDIO_BYTES.slice(0, 5));
    await remainder.promise;
    file.write(AUDIO_BYTES.slice(5), { append: true });
  });
  return remainder;
}

beforeEach(() => {
  emptyCacheDirectory();
  downloadFile.mockReset().mockImplementation(async (_url, file) => file.write(AUDIO_BYTES));
});

it.each([BASE_URL, `${BASE_URL}/`])("streams an uncached track from %s", (baseUrl) => {
  expect(new HttpMediaStore(baseUrl).getUrl("nature/rain.m4a")).toBe(
    "https://media.example.com/nature/rain.m4a",
  );
});

it("streams a track while its download is in progress", () => {
  const store = new HttpMediaStore(BASE_URL);
  suspendNextDownload();

  void store.download("rain.m4a");

  expect(store.getUrl("rain.m4a")).toBe(`${BASE_URL}/rain.m4a`);
});

it("serves a downloaded track from the cache after a restart", async () => {
  await new HttpMediaStore(BASE_URL).download("nature/rain.m4a");

  const url = new HttpMediaStore(BASE_URL).getUrl("nature/rain.m4a");

  expect(new File(url).textSync()).toBe(AUDIO_BYTES);
});

it("downloads a track once for concurrent and later requests", async () => {
  const store = new HttpMediaStore(BASE_URL);

  await Promise.all([store.download("rain.m4a"), store.download("rain.m4a")]);
  await store.download("rain.m4a");

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

it("caches equal file names from different directories separately", async () => {
  const store = new HttpMediaStore(BASE_URL);

  await store.download("nature/rain.m4a");

  expect(store.getUrl("sleep/rain.m4a")).toBe(`${BASE_URL}/sleep/rain.m4a`);
});

it("keeps no file of a download that was cut off half-way", async () => {
  const store = new HttpMediaStore(BASE_URL);
  const remainder = suspendNextDownload();
  const downloadPromise = store.download("rain.m4a");

  remainder.reject(new Error("connection reset"));

  await expect(downloadPromise).rejects.toThrow("connection reset");
  expect(listCachedFiles()).toEqual([]);
});

it("downloads a whole track after the app was killed during its download", async () => {
  suspendNextDownload();
  void new HttpMediaStore(BASE_URL).download("rain.m4a");
  const restartedStore = new HttpMediaStore(BASE_URL);

  await restartedStore.download("rain.m4a");

  expect(new File(restartedStore.getUrl("rain.m4a")).textSync()).toBe(AUDIO_BYTES);
});

it("keeps the partial file of one download when another finishes", async () => {
  const store = new HttpMediaStore(BASE_URL);
  const remainder = suspendNextDownload();
  const rainPromise = store.download("rain.m4a");

  await store.download("waves.m4a");
  remainder.resolve();
  await rainPromise;

  expect(new File(store.getUrl("rain.m4a")).textSync()).toBe(AUDIO_BYTES);
});

it("evicts the oldest track when maxCacheBytes is exceeded", async () => {
  const store = new HttpMediaStore(BASE_URL, 20);

  await store.download("first.m4a");
  await store.download("second.m4a");
  await store.download("third.m4a");

  expect(listCachedFiles()).toEqual(["second.m4a", "third.m4a"]);
});

it("streams again after the system has emptied the cache directory", async () => {
  const store = new HttpMediaStore(BASE_URL);
  await store.download("rain.m4a");

  emptyCacheDirectory();

  expect(store.getUrl("rain.m4a")).toBe(`${BASE_URL}/rain.m4a`);
});

it("deletes every track in clearCache", async () => {
  const store = new HttpMediaStore(BASE_URL);
  await store.download("rain.m4a");

  store.clearCache();

  expect(listCachedFiles()).toEqual([]);
});
