import { Page } from "../../../components/page";

export function SettingsScreen() {
  return <Page title="Settings">{null}</Page>;
}
