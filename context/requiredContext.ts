import { createContext, useContext, type Context } from 'react';

/** Returns a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useRequiredContext(): T {
    const value = useContext(context);
    if (value === null) throw new Error(`Missing provider for ${name}`);
    return value;
  }
  return [context, useRequiredContext];
}
