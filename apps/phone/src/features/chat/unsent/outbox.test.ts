import { waitFor } from '@testing-library/react-native/pure';
import { createStore } from 'zustand';
import { afterThisTest } from '../../../../test/cleanUps.ts';
import { ApiError, Unreachable } from '../../../api/http.ts';
import { runOutbox, type QueuedMessage } from './outbox.ts';

/** Queues a message for each conversation that is named. Sending the first always fails with the error. */
function startWith(error: Error, conversationIds: string[]) {
  const queue = conversationIds.map(
    (conversationId, index) => ({ id: String(index), conversationId }) as QueuedMessage,
  );
  const outbox = createStore(() => ({ queue }));
  const connection = createStore(() => ({ isOnline: true }));

  afterThisTest(
    runOutbox(outbox, connection, async ({ id }) => (id === '0' ? Promise.reject(error) : undefined)),
  );
  return () => outbox.getState().queue;
}

test('a refused message is kept with its reason, and those behind it still go', async () => {
  const queue = startWith(new ApiError(400, { code: 'not_an_image', message: 'Damaged' }), ['crew', 'crew']);

  await waitFor(() => expect(queue()).toMatchObject([{ id: '0', failure: { reason: 'Damaged' } }]));
});

test('a message that cannot get through holds back its own chat and no other', async () => {
  const queue = startWith(new Unreachable(), ['crew', 'crew', 'client']);

  await waitFor(() => expect(queue().map((message) => message.conversationId)).toEqual(['crew', 'crew']));
});
