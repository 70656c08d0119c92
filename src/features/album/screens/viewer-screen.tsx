import { Page } from "../../../components/page";

export function ViewerScreen() {
  return <Page title="Viewer">{null}</Page>;
}
