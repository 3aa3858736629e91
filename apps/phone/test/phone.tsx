import type { Company } from '@studio/server/test/startCompany';
import { act, fireEvent, within } from '@testing-library/react-native/pure';
import { AppState } from 'react-native';
import { App } from '../src/App.tsx';
import { afterThisTest } from './cleanUps.ts';
import { testDevice } from './device/testDevice.tsx';
import { startNetwork } from './network.ts';
import { startApp, type RunningApp } from './runningApps.tsx';

export type Name = string | RegExp;
type Credentials = { username: string; password: string; role: string };

const TAPPABLE = /^(button|tab|radio|checkbox|switch|link)$/;
const LOOK_OFTEN = { interval: 10 };

export const inEnglish = (name: Name) => name;

/**
 * One phone with the real app on it, used by what a person can see and tap. It starts with the app closed.
 * Tests name things in English, and `asShown` gives those names in the language of the phone's screens.
 */
export async function newPhone(company: Company, asShown = inEnglish) {
  const network = await startNetwork(company.url);
  const device = testDevice(network);
  let app: RunningApp | undefined;

  /** Testing Library would print the whole tree, which buries what a person would see. */
  function missing(name: Name) {
    return () => {
      const texts = phone.screen.queryAllByText(/./).map((text) => text.children.join(''));
      throw new Error(`"${name}" did not appear. The screen shows: ${texts.join(' | ')}`);
    };
  }

  const phone = {
    device,
    network,

    /** Testing Library's queries, for this phone alone. */
    get screen() {
      return within(app.container);
    },

    async launch() {
      app = await startApp(<App serverUrl={network.url} device={device} />);
    },

    /** Ends the app as the system would. What it stored stays on the phone. */
    async kill() {
      await app?.stop();
      app = undefined;
    },

    /** The app comes to the front again, as after a system dialog or a visit to Settings. */
    async returnToApp() {
      await act(async () => {
        for (const [, onChange] of jest.mocked(AppState.addEventListener).mock.calls) onChange('active');
      });
    },

    /** Fails unless the text comes into view. */
    async see(text: Name) {
      const [first] = await phone.screen.findAllByText(asShown(text), {}, LOOK_OFTEN).catch(missing(text));
      return first;
    },

    seeLabelled: (label: Name) =>
      phone.screen.findByLabelText(asShown(label), {}, LOOK_OFTEN).catch(missing(label)),

    seeHeading: (name: Name) =>
      phone.screen.findByRole('heading', { name: asShown(name) }, LOOK_OFTEN).catch(missing(name)),

    /** Of several with that name it takes the last, which is the one on a sheet that is open. */
    async tap(name: Name) {
      const matches = await phone.screen
        .findAllByRole(TAPPABLE, { name: asShown(name), disabled: false }, LOOK_OFTEN)
        .catch(missing(name));
      await fireEvent.press(matches.at(-1));
    },

    async type(label: Name, text: string) {
      await fireEvent.changeText(await phone.seeLabelled(label), text);
    },

    async choose(field: Name, option: Name) {
      await phone.tap(field);
      await phone.tap(new RegExp(option));
    },

    async pickDate(field: Name, time: string) {
      await phone.tap(field);
      await phone.type('Date picker', time);
    },

    /** What the system's own header shows for the top screen. */
    title() {
      return app.container.queryAll((element) => element.type === 'RNSScreenStackHeaderConfig').at(-1).props
        .title;
    },

    /** The system's own back button or swipe, which closes the top screen. */
    async goBack() {
      const screens = app.container.queryAll((element) => Boolean(element.props.onDismissed));
      await fireEvent(screens.at(-1), 'dismissed', { nativeEvent: { dismissCount: 1 } });
    },

    async signIn({ username, password, role }: Credentials) {
      const accountType = asShown(role === 'client' ? 'Client' : 'Staff');

      await fireEvent.press(await phone.screen.findByRole('radio', { name: accountType }, LOOK_OFTEN));
      await phone.type('Username', username);
      await phone.type('Password', password);
      await phone.tap('Sign in');
    },
  };

  afterThisTest(phone.kill);
  return phone;
}

export type Phone = Awaited<ReturnType<typeof newPhone>>;

/** A phone on which this person has signed in, showing their Home. */
export async function phoneOf(company: Company, person: Credentials) {
  const phone = await newPhone(company);

  await phone.launch();
  await phone.signIn(person);
  await phone.see('Home');
  return phone;
}
