import { act } from '@testing-library/react-native/pure';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { Phone } from './phone.tsx';

const ZIGZAG = [40, 120, 200, 280, 360].map((x, index) => ({ x, y: index % 2 ? 60 : 200 }));

/** Draws with a finger on the pad that has this label. */
export async function signOn(phone: Phone, label: string) {
  const pad = await phone.seeLabelled(label);
  await act(() => fireGestureHandler(getByGestureTestId(pad.props['aria-label']), ZIGZAG));
}
