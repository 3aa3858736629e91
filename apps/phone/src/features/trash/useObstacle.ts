import type { ErrorBody } from '@studio/domain/api/endpoint';
import type { DeletionCheck } from '@studio/domain/trash/endpoints';
import { useMayCall } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';

/** Why the server would refuse to delete this record: null when it would not, and undefined until it has said. */
export function useObstacle(check: DeletionCheck, id: string): ErrorBody | null | undefined {
  return useRead(check, useMayCall(check) ? { id } : null).data?.obstacle;
}
