import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";

export const textOf = (path: string) => readFileSync(path, "utf8");

/** What the program prints. If it fails, the error holds all that it said. */
export function run(program: string, ...args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    encoding: "utf8",
    maxBuffer: 1e8,
  });
  if (error) throw error;
  if (status !== 0) throw new Error(stdout + stderr);
  return stdout;
}

export function requireNone(fault: string, culprits: readonly string[]): void {
  if (culprits.length > 0)
    throw new Error([`${fault}:`, ...culprits].join("\n  "));
}
