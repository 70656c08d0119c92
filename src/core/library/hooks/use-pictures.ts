import { useCallback, useEffect, useState, useSyncExternalStore } from "react";
import { readDrawable, type SizedPhoto } from "../drawable-photo";
import { LOADING_PICTURE, toPicture, type Picture } from "../files/picture";
import type { PhotoRef } from "../records";
import { useLibrary } from "./use-library";

// Both hooks answer for the photo of this very render, so a recycled view never
// shows the photo that it held before.

export function useThumbnail({ id, filePath }: PhotoRef): Picture {
  const { thumbnails } = useLibrary();
  const watch = useCallback(
    (onChange: () => void) => thumbnails.watch({ id, filePath }, onChange),
    [thumbnails, id, filePath],
  );
  return useSyncExternalStore(watch, () => thumbnails.peek({ id, filePath }));
}

export function useOriginal({
  id,
  filePath,
  width,
  height,
}: SizedPhoto): Picture {
  const library = useLibrary();
  const [loaded, setLoaded] = useState<{
    filePath: string;
    picture: Picture;
  }>();
  useEffect(() => {
    let wanted = true;
    const source = readDrawable(library, { id, filePath, width, height }).then(
      library.device.photoSource,
    );
    void toPicture(source).then((picture) => {
      if (wanted) setLoaded({ filePath, picture });
    });
    return () => {
      wanted = false;
      source.then(
        (held) => held.release(),
        () => {},
      );
    };
  }, [library, id, filePath, width, height]);
  return loaded?.filePath === filePath ? loaded.picture : LOADING_PICTURE;
}
