import { configure } from '@testing-library/react-native/pure';
import { runCleanUps } from './cleanUps.ts';
import { setTextScale } from './textScale.ts';

// The preset's own fetch answers nothing.
Object.assign(globalThis, globalThis.outside.networking);

// The preset's clock is a mock, which would keep a record of every time that React reads it.
performance.now = Date.now;

// Node has these and Hermes does not, so the app must work without them.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  Reflect.deleteProperty(Intl, name);

configure({ asyncUtilTimeout: 20_000 });

// Replies and live events arrive when they arrive, as on a phone, and not inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The preset's phone has its text at twice the usual size.
beforeEach(() => setTextScale(1));

afterEach(runCleanUps);
