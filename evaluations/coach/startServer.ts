import { spawn } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";

export interface Server {
  url: string;
  stop: () => Promise<void>;
}

const API_DIRECTORY = resolve(__dirname, "../../apps/api");
/** Not the development server's port, so that both can run. */
const DEFAULT_PORT = "8150";

/** Starts one API worker on loopback, with a temporary database. */
export async function startServer(): Promise<Server> {
  const port = process.env.API_PORT ?? DEFAULT_PORT;
  const child = spawn("poetry", ["run", "python", "-m", "dev.serve"], {
    cwd: API_DIRECTORY,
    stdio: ["ignore", "inherit", "pipe"],
    env: {
      ...process.env,
      API_HOST: "127.0.0.1",
      API_PORT: port,
      RATE_LIMIT_PER_MINUTE: "100000000",
      USE_TEMPORARY_DATABASE: "true",
    },
  });
  const closed = once(child, "close");
  let log = "";
  await new Promise<void>((onReady, onError) => {
    child.stderr.on("data", (chunk) => {
      log += chunk;
      if (log.includes("Uvicorn running")) onReady();
    });
    closed.then(() => onError(new Error(`The API exited:\n${log}`)), onError);
  });
  return {
    url: `http://127.0.0.1:${port}`,
    stop: async () => {
      child.kill("SIGINT");
      await closed;
    },
  };
}
