// The storage worker starts first, so that SQLite compiles while the app loads.
import "./storage/storage-client";

void import("./preview").then(({ startPreview }) => startPreview());
