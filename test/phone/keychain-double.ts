import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  STORAGE_TYPE,
} from "react-native-keychain/src/enums";

const failure = (code: string) => Object.assign(new Error(code), { code });

export function createKeychainDouble(platform: "ios" | "android") {
  const items = new Map();
  const phone = {
    items,
    hasPasscode: true,
    /** The error code that the next prompts end in. */
    refusal: null,
    prompts: [],
    /** Android doesn't ask again for five seconds. */
    justConfirmed: false,

    changePasscode() {
      for (const [service, item] of items) {
        if (!item.guarded) continue;
        if (platform === "ios") items.delete(service);
        else item.fault = ERROR_CODE.AUTH_INVALIDATED;
      }
    },
  };

  function prompt({ authenticationPrompt }) {
    if (phone.justConfirmed) return;
    phone.prompts.push(authenticationPrompt.title);
    if (phone.refusal) throw failure(phone.refusal);
    phone.justConfirmed = platform === "android";
  }

  // Unless told which storage to use, Android quietly picks one with no guard.
  const isGuarded = ({ accessControl, accessible, storage }) =>
    platform === "ios"
      ? Boolean(accessControl) ||
        accessible === ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY
      : storage === STORAGE_TYPE.AES_GCM;

  const keychain = {
    ACCESS_CONTROL,
    ACCESSIBLE,
    ERROR_CODE,
    STORAGE_TYPE,
    isPasscodeAuthAvailable: async () => phone.hasPasscode,
    hasGenericPassword: async ({ service }) => items.has(service),
    resetGenericPassword: async ({ service }) => items.delete(service),

    async setGenericPassword(_, password, options) {
      const guarded = isGuarded(options);
      const fault = items.get(options.service)?.fault;
      if (fault) throw failure(fault);
      if (guarded && !phone.hasPasscode)
        throw failure(ERROR_CODE.PASSCODE_NOT_SET);
      if (guarded && platform === "android") prompt(options);
      items.set(options.service, { password, guarded });
    },

    async getGenericPassword(options) {
      const item = items.get(options.service);
      if (!item) return false;
      if (item.fault) throw failure(item.fault);
      if (item.guarded) prompt(options);
      return { password: item.password };
    },
  };

  return { keychain, phone };
}
