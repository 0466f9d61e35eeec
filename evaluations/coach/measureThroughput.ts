import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { systemInstruction } from "@ductus/content";
import { readQuestions } from "./readQuestions";
import { startServer } from "./startServer";

const CONNECTION_COUNT = 20;
/** Short interleaved rounds expose both endpoints to the same background load. */
const ROUND_COUNT = 7;
const ROUND_SECONDS = 3;

function writeRequestBodies(path: string): void {
  const bodies = readQuestions(join(__dirname, "questions/tuning.jsonl"))
    .filter(({ kind }) => kind === "on_topic")
    .map(({ question }) =>
      JSON.stringify({ system: systemInstruction, messages: [], question }),
    );
  writeFileSync(path, bodies.join("\n"));
}

function measureRequestsPerSecond(wrkArguments: string[]): number {
  const output = execFileSync(
    "wrk",
    ["-t1", `-c${CONNECTION_COUNT}`, `-d${ROUND_SECONDS}s`, ...wrkArguments],
    { encoding: "utf8" },
  );
  if (/Non-2xx|Socket errors/.test(output)) {
    throw new Error(`Requests failed:\n${output}`);
  }
  return Number(output.match(/Requests\/sec:\s+([\d.]+)/)?.[1]);
}

function measureRound(url: string, bodiesPath: string): Record<string, number> {
  const scriptPath = join(__dirname, "post-bodies.lua");
  const health = measureRequestsPerSecond([`${url}/health`]);
  const coach = measureRequestsPerSecond([
    `-s${scriptPath}`,
    `${url}/coach`,
    "--",
    bodiesPath,
  ]);
  return { health, coach, ratio: Number((coach / health).toFixed(2)) };
}

async function measureThroughput(): Promise<void> {
  const server = await startServer();
  const directory = mkdtempSync(join(tmpdir(), "ductus-"));
  try {
    const bodiesPath = join(directory, "bodies.jsonl");
    writeRequestBodies(bodiesPath);
    // The first round fills the connection pool and is discarded.
    const [, ...rounds] = Array.from({ length: ROUND_COUNT + 1 }, () =>
      measureRound(server.url, bodiesPath),
    );
    console.table(rounds);
    const ratios = rounds
      .map(({ ratio }) => ratio)
      .sort((left, right) => left - right);
    console.log(`Median ratio: ${ratios[Math.floor(ROUND_COUNT / 2)]}`);
  } finally {
    rmSync(directory, { recursive: true });
    await server.stop();
  }
}

measureThroughput().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
