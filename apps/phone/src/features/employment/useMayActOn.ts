import type { Endpoint } from '@studio/domain/api/endpoint';
import { useAccount, useMayCall } from '../../accounts/hooks.ts';

/** Nobody acts on their own record. A manager is still offered to, since only the server knows a sole one. */
export function useMayActOn(userId: string, endpoint: Endpoint): boolean {
  const { id, role } = useAccount();
  return useMayCall(endpoint) && (id !== userId || role === 'management');
}
