import { Page } from "../../../components/page";

export function CaptureScreen() {
  return <Page title="Capture">{null}</Page>;
}
