import { Page } from "../../../components/page";

export function ExportScreen() {
  return <Page title="Export">{null}</Page>;
}
