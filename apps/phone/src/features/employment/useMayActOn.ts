import type { Endpoint } from '@studio/domain/api/endpoint';
import { listStaff } from '@studio/domain/people/endpoints';
import { useAccount, useMayCall } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';

/** Nobody acts on their own record, except a company's only manager. */
export function useMayActOn(userId: string, endpoint: Endpoint): boolean {
  const { id, role } = useAccount();
  const isOwn = id === userId;
  const managers = useRead(listStaff, isOwn && role === 'management' ? { role } : null).data?.items;

  return useMayCall(endpoint) && (!isOwn || managers?.length === 1);
}
