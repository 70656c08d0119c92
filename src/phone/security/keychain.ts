import type * as KeychainModule from "react-native-keychain";

export type Keychain = Pick<
  typeof KeychainModule,
  | "ACCESS_CONTROL"
  | "ACCESSIBLE"
  | "ERROR_CODE"
  | "STORAGE_TYPE"
  | "getGenericPassword"
  | "hasGenericPassword"
  | "isPasscodeAuthAvailable"
  | "resetGenericPassword"
  | "setGenericPassword"
>;

export const ACCOUNT = "macule";
