import { use, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (value === undefined) {
    throw new Error(`${context.displayName} has no provider above this component`);
  }
  return value;
}
