import { Page } from "../../../components/page";

export function ShareScreen() {
  return <Page title="Share">{null}</Page>;
}
