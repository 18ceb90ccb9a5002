// Fails if the production export in dist/ holds a module or an audio file from dev/.
import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";

const PLATFORM_COUNT = 2;

const paths = await readdir("dist", { recursive: true });
const sourceMapPaths = paths.filter((path) => path.endsWith(".map"));
assert.equal(sourceMapPaths.length, PLATFORM_COUNT, "Expected one source map for each platform");

for (const path of sourceMapPaths) {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(`dist/${path}`, "utf8"));
  assert.ok(sources.includes("/src/app/App.tsx"), `${path} does not list /src/app/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => source.startsWith("/dev/")),
    [],
  );
}
assert.doesNotMatch(await readFile("dist/metadata.json", "utf8"), /"m4a"/);

console.log("The production export holds nothing from dev/.");
