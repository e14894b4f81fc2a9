import { createContext, use } from 'react';

/** Creates a context and a hook that throws when the provider is missing. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} is read outside its provider`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
