import type { LibraryReader } from "../../../core/library/library-store";
import type { Series } from "../domain/series";

export async function readSeries(
  records: LibraryReader,
  imageId: string,
): Promise<Series | null> {
  const [found] = await records.listImages({ ids: [imageId] });
  if (!found) return null;
  const images = await records.listImages({ lesionId: found.lesionId });
  const image = images.find(({ id }) => id === imageId);
  return image ? { image, images: images.reverse() } : null;
}
