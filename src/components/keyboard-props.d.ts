import "react-native";

// Props for keyboards and screen readers that a renderer may ignore.
declare module "react-native" {
  interface KeyDownEvent {
    readonly nativeEvent: { readonly key: string };
    preventDefault(): void;
  }

  interface ViewProps {
    inert?: boolean;
    "aria-current"?: boolean;
    "aria-invalid"?: boolean;
    onKeyDown?: (event: KeyDownEvent) => void;
  }
}
