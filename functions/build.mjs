// Bundles src/ into dist/, because a deploy cannot resolve the domain workspace.
import { readFile, writeFile } from "node:fs/promises";

import { build } from "esbuild";

const EXTERNAL_PACKAGES = ["firebase-admin", "firebase-functions"];

await build({
  entryPoints: ["src/index.ts"],
  outfile: "dist/index.js",
  bundle: true,
  platform: "node",
  target: "node20",
  external: EXTERNAL_PACKAGES,
});

const { dependencies } = JSON.parse(await readFile("package.json", "utf8"));
const manifest = {
  name: "bandi-functions",
  private: true,
  main: "index.js",
  dependencies: Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, dependencies[name]])),
};
await writeFile("dist/package.json", JSON.stringify(manifest, null, 2));
