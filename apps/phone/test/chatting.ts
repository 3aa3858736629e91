import type { Phone } from './phone.tsx';

export async function openFromInbox(phone: Phone, name: RegExp) {
  await phone.tap(/^Inbox/);
  await phone.tap(name);
  await phone.screen.findByLabelText('Message');
}

export async function write(phone: Phone, text: string) {
  await phone.type('Message', text);
  await phone.tap('Send');
}

/** Oldest first. The list is drawn from the newest message up. */
export function messagesShown(phone: Phone, matching: RegExp) {
  return phone.screen
    .queryAllByText(matching)
    .map((message) => message.children.join(''))
    .reverse();
}
