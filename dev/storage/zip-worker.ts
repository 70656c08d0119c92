import { expose } from "comlink";
import { createFflateZip } from "../device/fflate-zip";
import { list, read, write } from "./opfs";

expose(createFflateZip({ list, read, write }));
