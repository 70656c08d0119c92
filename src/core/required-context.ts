import { createContext, use } from "react";

/** A context with no default: its hook throws outside the provider. */
export function requiredContext<T>(name: string) {
  const Context = createContext<T | null>(null);
  function useValue(): T {
    const value = use(Context);
    if (value === null) throw new Error(`No ${name} was provided`);
    return value;
  }
  return [Context, useValue] as const;
}
