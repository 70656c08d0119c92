import { Page } from "../../../components/page";

export function ImportScreen() {
  return <Page title="Import">{null}</Page>;
}
