import { useStack } from '../../navigation/useStack.ts';

export function useShowVerdict(): (request: { id: string }) => void {
  const stack = useStack();
  return ({ id }) => stack.replace('Request', { requestId: id });
}
