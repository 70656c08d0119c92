import { execSync, spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { join } from "node:path";

const ROOT = join(__dirname, "..");

/** Builds the production preview and serves it. Gives the way to stop. */
export async function servePreview(port: string): Promise<() => void> {
  // sirv would quietly take another port, and leave some other server on this one.
  const probe = createServer().listen(Number(port), "127.0.0.1");
  await once(probe, "listening");
  await once(probe.close(), "close");
  execSync("npm run build:preview", { cwd: ROOT, encoding: "utf8" });
  const server = spawn(
    join(ROOT, "node_modules/.bin/sirv"),
    ["dev/dist", "--host", "127.0.0.1", "--port", port, "--no-logs"],
    { cwd: ROOT },
  );
  await once(server.stdout, "data");
  return () => void server.kill();
}
