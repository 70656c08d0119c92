/** Paths on the browser's private file system. */

type Folder = FileSystemDirectoryHandle;

interface MovableFile extends FileSystemFileHandle {
  move(folder: Folder, name: string): Promise<void>;
}

const folders = new Map<string, Folder>();

function split(path: string): [parent: string, name: string] {
  const cut = path.lastIndexOf("/");
  return [path.slice(0, Math.max(0, cut)), path.slice(cut + 1)];
}

function orNull<T>(lookup: Promise<T>): Promise<T | null> {
  return lookup.catch((error: DOMException) => {
    if (["NotFoundError", "TypeMismatchError"].includes(error.name))
      return null;
    throw error;
  });
}

async function folderAt(path: string, create = false): Promise<Folder> {
  const [parent, name] = split(path);
  const folder =
    folders.get(path) ??
    (path === ""
      ? await navigator.storage.getDirectory()
      : await (
          await folderAt(parent, create)
        ).getDirectoryHandle(name, { create }));
  folders.set(path, folder);
  return folder;
}

async function fileAt(path: string, create = false) {
  const [parent, name] = split(path);
  return (await folderAt(parent, create)).getFileHandle(name, { create });
}

// Chromium never answers if the handle is garbage-collected while it opens.
const opening = new Set<FileSystemFileHandle>();

export async function openForWriting(path: string) {
  const file = await fileAt(path, true);
  opening.add(file);
  return file.createSyncAccessHandle().finally(() => opening.delete(file));
}

export function blobAt(path: string): Promise<File | null> {
  return orNull(fileAt(path).then((file) => file.getFile()));
}

export async function openEmptied(path: string) {
  const file = await openForWriting(path);
  if (file.getSize() > 0) file.truncate(0);
  return file;
}

export async function read(path: string): Promise<Uint8Array | null> {
  const buffer = await (await blobAt(path))?.arrayBuffer();
  return buffer ? new Uint8Array(buffer) : null;
}

export async function write(path: string, parts: readonly Uint8Array[]) {
  const file = await openEmptied(path);
  try {
    for (const part of parts) file.write(part);
  } finally {
    file.close();
  }
}

export async function list(path: string): Promise<string[]> {
  const folder = await orNull(folderAt(path));
  return folder ? Array.fromAsync(folder.keys()) : [];
}

export async function remove(path: string): Promise<void> {
  const [parent, name] = split(path);
  await orNull(
    folderAt(parent).then((folder) =>
      folder.removeEntry(name, { recursive: true }),
    ),
  );
  if (!folders.has(path)) return;
  for (const known of folders.keys()) {
    if (`${known}/`.startsWith(`${path}/`)) folders.delete(known);
  }
}

/** OPFS can't rename a folder, so its files are moved one by one. */
export async function move(from: string, to: string): Promise<void> {
  const file = await orNull(fileAt(from));
  const [parent, name] = split(to);
  if (file)
    return (file as MovableFile).move(await folderAt(parent, true), name);
  for (const child of await Array.fromAsync((await folderAt(from)).keys())) {
    await move(`${from}/${child}`, `${to}/${child}`);
  }
  await remove(from);
}
