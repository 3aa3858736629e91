import type { Permissions } from '@studio/phone/src/device/permissions.ts';

// The browser asks by itself, when the microphone is opened.
const granted = { status: async () => 'granted' as const, request: async () => 'granted' as const };

export const permissions: Permissions = { camera: granted, location: granted, microphone: granted };
