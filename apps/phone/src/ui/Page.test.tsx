import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';
import { Page } from './Page.tsx';

const layoutOf = (height: number) => ({ nativeEvent: { layout: { height } } });

/** A page in a window 600 high, whose part to open at has this place. */
async function openAt(place: { top: number; height: number }) {
  const part = { measureLayout: (_page, report) => report(0, place.top, 320, place.height) };
  await render(
    <Page opensAt={{ current: part }}>
      <Text>Timeline</Text>
    </Page>,
  );

  const [scrollView] = screen.container.queryAll((element) => element.type === 'RCTScrollView');
  await fireEvent(scrollView, 'layout', layoutOf(600));

  return {
    touch: () => fireEvent(scrollView, 'touchStart'),
    scrolledTo: () => jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall[0].y,
    async growAbove(height: number) {
      place.top += height;
      await fireEvent(screen.getByText('Timeline').parent, 'layout', layoutOf(2000 + height));
    },
  };
}

test('a part that is already in view scrolls nothing', async () => {
  const page = await openAt({ top: 100, height: 200 });

  expect(page.scrolledTo()).toBe(0);
});

test('a part taller than the window shows from its top', async () => {
  const page = await openAt({ top: 900, height: 700 });

  expect(page.scrolledTo()).toBe(900);
});

test('the part stays in view while what is above it loads', async () => {
  const page = await openAt({ top: 900, height: 200 });

  await page.growAbove(300);

  expect(page.scrolledTo()).toBe(800);
});

test('a page that has been touched is left where it is', async () => {
  const page = await openAt({ top: 900, height: 200 });

  await page.touch();
  await page.growAbove(300);

  expect(page.scrolledTo()).toBe(500);
});
