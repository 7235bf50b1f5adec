// Exports the production bundles, checks that they hold no dev/ module, and prints the Android size.
import { execSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "build/phones";
const ENTRY_SOURCE = "/client/index.ts";
const TARGET_MEGABYTES = 6.1;
// The Hermes compiler has no build for Linux on Arm.
const hasBytecode = !(process.platform === "linux" && process.arch.startsWith("arm"));

function readJson(file) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), "utf8"));
}

function measureMegabytes(files) {
  const sizes = [...new Set(files)].map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size);
  return sizes.reduce((total, size) => total + size, 0) / 1e6;
}

function checkSources(bundle) {
  const { sources } = readJson(`${bundle}.map`);
  // A change in the source map's path format would otherwise pass the dev/ check unnoticed.
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`${bundle}.map lacks ${ENTRY_SOURCE}`);
  const devSources = sources.filter((source) => source.startsWith("/dev/"));
  if (devSources.length > 0) throw new Error(`${bundle} includes ${devSources.join(", ")}`);
}

const options = `--source-maps --output-dir ${OUTPUT_DIRECTORY}`;
execSync(`expo export ${options} ${hasBytecode ? "" : "--no-bytecode"}`, {
  stdio: "inherit",
  env: { EXPO_PUBLIC_API_URL: "https://api.example.com", ...process.env },
});

const { android, ios } = readJson("metadata.json").fileMetadata;
checkSources(android.bundle);
checkSources(ios.bundle);

const codeSize = measureMegabytes([android.bundle]);
const assetSize = measureMegabytes(android.assets.map((asset) => asset.path));
console.log("No dev/ module is in the Android or iOS bundle.");
console.log(
  `Android: ${codeSize.toFixed(2)} MB ${hasBytecode ? "bytecode" : "JavaScript"} + ` +
    `${assetSize.toFixed(2)} MB assets = ${(codeSize + assetSize).toFixed(2)} MB ` +
    `(target: at most ${TARGET_MEGABYTES} MB)`,
);
