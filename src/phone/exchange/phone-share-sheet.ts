import type Share from "react-native-share";
import type { ShareSheet } from "../../core/device/share-sheet";
import type { AppStorage } from "../storage/app-storage";

// Each would put a photo where a cloud or another app picks it up unseen.
const EXCLUDED_ON_IOS = [
  "com.apple.UIKit.activity.SaveToCameraRoll",
  "com.apple.UIKit.activity.AssignToContact",
  "com.apple.UIKit.activity.CopyToPasteboard",
];

const fileUrl = (path: string) =>
  `file://${path.split("/").map(encodeURIComponent).join("/")}`;

export function createPhoneShareSheet(
  share: Pick<typeof Share, "open">,
  { reach }: AppStorage,
  platform: "ios" | "android",
): ShareSheet {
  return {
    async offer(paths, mimeType) {
      // With no file, the library never answers.
      if (
        paths.length === 0 ||
        !paths.every((path) => path.startsWith("scratch/"))
      ) {
        throw new Error("Only files in scratch can be shared");
      }
      const urls = await reach(async (locate) =>
        paths.map(locate).map(fileUrl),
      );
      const { success } = await share.open({
        urls,
        type: mimeType,
        failOnCancel: false,
        ...(platform === "ios" && { excludedActivityTypes: EXCLUDED_ON_IOS }),
      });
      // Android may report a share that went through as cancelled.
      return { dismissed: !success, stillReading: platform === "android" };
    },
  };
}
