/** The language lets a registry never call back. three then frees its records on `dispose`. */
class IdleRegistry {
  readonly [Symbol.toStringTag] = "FinalizationRegistry";
  register() {}
  unregister() {
    return false;
  }
}

/** three's renderer can't be made without one, and this React Native's Hermes has none. */
export function provideFinalizationRegistry(): void {
  globalThis.FinalizationRegistry ??= IdleRegistry;
}
