import { createInterface } from "node:readline";

/** One line of standard input, unseen on a terminal. Null if the input ends first. */
export async function askPassword(): Promise<string | null> {
  const { stdin, stderr } = process;
  // With no output stream, readline turns the terminal's echo off and shows nothing.
  const lines = createInterface({ input: stdin, terminal: stdin.isTTY });
  if (stdin.isTTY) stderr.write("Password: ");
  try {
    for await (const line of lines) return line;
    return null;
  } finally {
    lines.close();
    if (stdin.isTTY) stderr.write("\n");
  }
}
