import type { Message } from '@studio/domain/chat/message';
import { withChanges, withOlder, withSent, type Thread } from './thread.ts';

function message(position: number, body = '') {
  return { id: `message-${position}`, position, body } as Message;
}

function page(items: Message[], details: Partial<Thread> = {}): Thread {
  return { items, hasMore: false, revision: 9, readPosition: 0, seenPosition: 0, ...details };
}

test('an edit replaces its message in place', () => {
  const thread = withChanges(page([message(2), message(1)]), page([message(1, 'Edited')]));

  expect(thread.items).toEqual([message(2), message(1, 'Edited')]);
});

test('an edit to history that is not loaded is left out, so that the thread has no gap', () => {
  const thread = withChanges(page([message(8)], { hasMore: true }), page([message(1, 'Edited')]));

  expect(thread.items).toEqual([message(8)]);
});

test('an older page that was read before the latest change makes that change be fetched again', () => {
  const thread = withOlder(page([message(8)], { revision: 10 }), page([message(7)], { revision: 9 }));

  expect(thread.revision).toBe(9);
});

test('the late reply to a send does not undo a newer copy of the message', () => {
  const thread = withSent(page([message(1, 'Edited')]), message(1, 'As sent'));

  expect(thread.items).toEqual([message(1, 'Edited')]);
});
