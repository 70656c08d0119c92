import { resolve } from "node:path";
import { messageOf } from "../src/core/errors";
import { countOf } from "../src/core/text/quantities";
import { tidyLine } from "../src/core/text/tidying";
import { askPassword } from "./node/ask-password";
import { unpackExport } from "./node/unpack-export";

const USAGE = `Usage: npm run open-export -- FILE FOLDER

Unpacks an export into its manifest and plain JPEGs, by patient and lesion.
FOLDER must be new or empty. The password is asked for, or read from standard input.`;

async function main(args: readonly string[]): Promise<number> {
  // npm runs a script in the project's folder, wherever it was called from.
  const [file, folder] = args.map((path) =>
    resolve(process.env.INIT_CWD ?? "", path),
  );
  if (!file || !folder || args.length > 2) {
    console.error(USAGE);
    return 1;
  }
  const { saved, skipped } = await unpackExport(file, folder, askPassword);
  // A label must not reach the terminal as control codes.
  for (const line of skipped) console.error(`Skipped ${tidyLine(line)}`);
  console.log(`Unpacked ${countOf(saved, "image")} into ${folder}`);
  return skipped.length > 0 ? 2 : 0;
}

main(process.argv.slice(2)).then(
  (code) => (process.exitCode = code),
  (error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  },
);
