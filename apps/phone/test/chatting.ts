import type { TestInstance } from 'test-renderer';
import type { Phone } from './phone.tsx';

export async function openFromInbox(phone: Phone, name: RegExp) {
  await phone.tap(/^Inbox/);
  await phone.tap(name);
  await phone.seeLabelled('Message');
}

export async function write(phone: Phone, text: string) {
  await phone.type('Message', text);
  await phone.tap('Send');
}

/** The list reuses its cells, so their order in the tree is not their order on the screen. */
function placeInList(element: TestInstance): number {
  return element.props.index ?? placeInList(element.parent);
}

/** From the top of the screen down. The list counts from the bottom. */
export function messagesShown(phone: Phone, matching: RegExp) {
  return phone.screen
    .queryAllByText(matching)
    .sort((first, second) => placeInList(second) - placeInList(first))
    .map((message) => message.children.join(''));
}
