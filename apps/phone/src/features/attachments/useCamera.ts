import { useDevice } from '../../device/device.ts';
import type { LocalFile } from '../../device/files.ts';
import { usePermission, type PermissionState } from '../../permissions/usePermission.ts';

interface Camera {
  permission: PermissionState;
  /** Asks for the permission first. Undefined when the person refuses or backs out. */
  takePhoto(): Promise<LocalFile | undefined>;
}

export function useCamera(): Camera {
  const { photos } = useDevice();
  const permission = usePermission('camera');

  return { permission, takePhoto: async () => ((await permission.request()) ? photos.take() : undefined) };
}
