import {createContext, useContext} from 'react';

export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useValue() {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${name} is not provided`);
    }
    return value;
  }

  return [Context, useValue] as const;
}
