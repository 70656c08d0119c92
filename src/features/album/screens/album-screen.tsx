import { Page } from "../../../components/page";

export function AlbumScreen() {
  return <Page title="Album">{null}</Page>;
}
