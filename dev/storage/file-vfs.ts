import type { Sqlite3Static } from "@evolu/sqlite-wasm";

/** The part of OPFS's `FileSystemSyncAccessHandle` that SQLite needs. */
export interface OpenFile {
  read(into: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  truncate(size: number): void;
  getSize(): number;
  flush(): void;
  close(): void;
}

let installed = 0;

/**
 * Lets SQLite work on files that the caller has opened. The pool that ships with
 * SQLite hides its files, while the app copies and renames its database as it
 * does on a phone. An empty file counts as absent. Gives the name of the VFS.
 */
export function installFileVfs(
  { capi, wasm, vfs: registry }: Sqlite3Static,
  filesByName: ReadonlyMap<string, OpenFile>,
): string {
  const name = `files-${++installed}`;
  const filesByPointer = new Map<number, OpenFile>();
  const named = (text: number) => filesByName.get(wasm.cstrToJs(text) ?? "");
  const heap = (start: number, length: number) =>
    wasm.heap8u().subarray(start, start + length);

  function io<Args extends number[]>(
    act: (file: OpenFile, ...args: Args) => number | void,
  ) {
    return (pointer: number, ...args: Args) => {
      try {
        return act(filesByPointer.get(pointer)!, ...args) ?? 0;
      } catch (error) {
        return /quota|ENOSPC/i.test(String(error))
          ? capi.SQLITE_FULL
          : capi.SQLITE_IOERR;
      }
    };
  }

  const methods = Object.assign(new capi.sqlite3_io_methods(), {
    $iVersion: 1,
  });
  const system = new capi.sqlite3_vfs();
  system.$iVersion = 1;
  system.$szOsFile = new capi.sqlite3_file().structInfo.sizeof;
  system.$mxPathname = 512;

  registry.installVfs({
    io: {
      struct: methods,
      methods: {
        xRead: io((file, start: number, length: number, at: number) => {
          const target = heap(start, length);
          const count = file.read(target, { at: Number(at) });
          target.fill(0, count);
          return count < length ? capi.SQLITE_IOERR_SHORT_READ : 0;
        }),
        xWrite: io((file, start: number, length: number, at: number) => {
          file.write(heap(start, length), { at: Number(at) });
        }),
        xTruncate: io((file, size: number) => file.truncate(Number(size))),
        xSync: io((file) => file.flush()),
        xFileSize: io(
          (file, out: number) => void wasm.poke(out, file.getSize(), "i64"),
        ),
        xCheckReservedLock: io((_, out: number) => void wasm.poke32(out, 0)),
        xClose: () => 0,
        xLock: () => 0,
        xUnlock: () => 0,
        xDeviceCharacteristics: () => 0,
        xFileControl: () => capi.SQLITE_NOTFOUND,
        xSectorSize: () => 4096,
      },
    },
    vfs: {
      struct: system,
      name,
      methods: {
        xOpen(_, path, pointer, flags, outFlags) {
          const file = named(path);
          if (!file) return capi.SQLITE_CANTOPEN;
          filesByPointer.set(pointer, file);
          new capi.sqlite3_file(pointer).$pMethods = methods.pointer;
          if (outFlags) wasm.poke32(outFlags, flags);
          return 0;
        },
        xDelete(_, path) {
          named(path)?.truncate(0);
          named(path)?.flush();
          return 0;
        },
        xAccess(_, path, _flags, out) {
          wasm.poke32(out, named(path)?.getSize() ? 1 : 0);
          return 0;
        },
        xFullPathname: (_, path, length, out) =>
          wasm.cstrncpy(out, path, length) < length ? 0 : capi.SQLITE_CANTOPEN,
        xGetLastError: () => 0,
        xSleep: () => 0,
      },
    },
  });
  return name;
}
