import { checkIn } from '@studio/domain/attendance/endpoints';
import type { Judgement } from '@studio/domain/attendance/judgePosition';
import type { Place } from '@studio/domain/places/place';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCall } from '../../api/queries.ts';
import { useDevice } from '../../device/device.ts';
import type { PermissionState } from '../../permissions/usePermission.ts';
import { feelSuccess } from '../../ui/haptics.ts';

export type Attempt = (Judgement | { outcome: 'denied' | 'no_position' }) & { place?: Place };

export function useCheckIn(permission: PermissionState): UseMutationResult<Attempt, Error, void> {
  const { location } = useDevice();
  const send = useCall(checkIn);

  async function attempt(): Promise<Attempt> {
    if (!(await permission.request())) return { outcome: 'denied' };

    const position = await location.current();
    if (!position) return { outcome: 'no_position' };

    const judgement = await send(position);
    if (judgement.outcome === 'in_zone') feelSuccess();

    // A position that could not be trusted is not shown to whoever decides the exception.
    if (judgement.outcome !== 'out_of_zone') return judgement;
    return { ...judgement, place: { lat: position.lat, lng: position.lng } };
  }

  return useMutation({ mutationFn: attempt });
}
