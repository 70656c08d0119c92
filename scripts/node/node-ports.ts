import type { ExportPorts } from "../../src/features/backup/data/job";
import { nodeEncoding } from "../../test/node-encoding";
import { nodeCrypto } from "./node-crypto";
import { createNodeFiles } from "./node-files";
import { createNodeZip } from "./node-zip";

export function createNodePorts(root: string): ExportPorts {
  return {
    crypto: nodeCrypto,
    encoding: nodeEncoding,
    files: createNodeFiles(root),
    zip: createNodeZip(root),
  };
}
