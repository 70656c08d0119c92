import { Page } from "../../../components/page";

export function LesionEditScreen() {
  return <Page title="LesionEdit">{null}</Page>;
}
