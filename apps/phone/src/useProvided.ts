import { use, type Context } from 'react';

/** Reads a context that has no default, because it makes no sense outside its provider. */
export function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (value === undefined) throw new Error('This hook was used outside its provider.');
  return value;
}
