import { configure } from '@testing-library/react-native/pure';
import { runCleanUps } from './cleanUps.ts';

// The preset's own fetch answers nothing.
Object.assign(globalThis, globalThis.outside.networking);

configure({ asyncUtilTimeout: 20_000 });

// Replies and live events arrive when they arrive, as on a phone, and not inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(runCleanUps);
