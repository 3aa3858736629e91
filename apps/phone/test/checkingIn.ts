import type { Position } from '@studio/domain/places/place';
import type { Phone } from './phone.tsx';

export async function checkInFrom(phone: Phone, position: Position | undefined) {
  phone.device.location.current.mockResolvedValue(position);
  await phone.tap('Check in');
}
