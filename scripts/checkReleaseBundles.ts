import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const BUNDLE_DIRECTORY = join(__dirname, "../apps/mobile/dist/_expo/static/js");
const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE = /(^|\/)apps\/mobile\/(dev|test)\//;

for (const platform of ["ios", "android"]) {
  const directory = join(BUNDLE_DIRECTORY, platform);
  const mapName = readdirSync(directory).find((fileName) =>
    fileName.endsWith(".map"),
  );
  if (!mapName) throw new Error(`No source map in ${directory}`);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(join(directory, mapName), "utf8"),
  );
  if (!sources.some((source) => source.endsWith("apps/mobile/Root.tsx"))) {
    throw new Error(
      `${mapName} does not list apps/mobile/Root.tsx, so its paths cannot be checked`,
    );
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(", ")}`,
    );
  }

  const byteCount = statSync(
    join(directory, mapName.replace(/\.map$/, "")),
  ).size;
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes, over the limit of ${MAX_BUNDLE_BYTES}`,
    );
  }
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, nothing from dev/`,
  );
}
