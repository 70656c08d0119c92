import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

/** Playwright's launch options for the installed Chromium. None is ever downloaded. */
export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      "Chromium isn't on PATH. Install it, or set CHROMIUM_PATH to its program.",
    );
  }
  return { executablePath, args: ["--disable-quic"] };
}
