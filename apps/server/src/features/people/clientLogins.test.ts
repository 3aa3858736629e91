import { CLOSE_UNAUTHENTICATED } from '@studio/domain/api/live';
import { getProfile, signIn } from '@studio/domain/auth/endpoints';
import { listMessages, markConversationRead } from '@studio/domain/chat/messageEndpoints';
import { trashClient } from '@studio/domain/clients/endpoints';
import { getLogin, setLoginActive, updateLogin } from '@studio/domain/people/endpoints';
import { registerPushToken } from '@studio/domain/push/endpoints';
import { restoreFromTrash } from '@studio/domain/trash/endpoints';
import { expect } from 'vitest';
import { inboxOf, openChat, say } from '../../../test/builders/chats.ts';
import { addClient } from '../../../test/builders/clients.ts';
import { callerAt } from '../../../test/caller.ts';
import { test } from '../../../test/companyTest.ts';
import { openSocket } from '../../../test/liveSocket.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';
import type { Company } from '../../../test/startCompany.ts';

async function addMisplacedLogin(company: Company) {
  const manager = await company.hire('management');
  const { id: wrongId, login } = await addClient(company);
  const { id: rightId } = await addClient(company, { name: 'Mansour Motors' });
  const { id: userId, name, username, password } = login;

  async function signInAgain() {
    const { accessToken } = await company.stranger.call(signIn, {
      username,
      password,
      accountType: 'client',
    });
    return { ...login, ...callerAt(company.url, accessToken) };
  }

  return {
    manager,
    login,
    wrongId,
    rightId,
    signInAgain,
    moveTo: (clientId: string | null) =>
      manager.call(updateLogin, { userId, name, username, role: 'client', clientId }),
    messageWrongClient: async () => say(manager, await openChat(manager, 'client', wrongId), 'Your offer'),
    trash: (id: string) => manager.call(trashClient, { id, reason: 'Entered twice' }),
  };
}

test('a moved login signs in to its new client with the same password', async ({ company }) => {
  const { rightId, moveTo, signInAgain } = await addMisplacedLogin(company);

  await moveTo(rightId);

  expect(await (await signInAgain()).call(getProfile)).toMatchObject({ clientId: rightId });
});

test('moving a login ends its sign-ins', async ({ company }) => {
  const { login, rightId, moveTo } = await addMisplacedLogin(company);

  await moveTo(rightId);

  await expect(login.call(getProfile)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('moving a login closes its socket', async ({ company }) => {
  const { login, rightId, moveTo } = await addMisplacedLogin(company);
  const socket = await openSocket(company, login);

  await moveTo(rightId);

  await expect.poll(() => socket.closeCode).toBe(CLOSE_UNAUTHENTICATED);
});

test('a push that was waiting is not sent after the move', async ({ company }) => {
  const { login, rightId, moveTo, messageWrongClient } = await addMisplacedLogin(company);
  await login.call(registerPushToken, { token: 'a-phone' });
  await messageWrongClient();

  await moveTo(rightId);
  await company.runQueuedJobs();

  expect(company.services.push.sent).toEqual([]);
});

test("a moved login keeps none of the former client's notifications", async ({ company }) => {
  const { rightId, moveTo, signInAgain, messageWrongClient } = await addMisplacedLogin(company);
  await messageWrongClient();

  await moveTo(rightId);

  expect(await noticeKindsOf(await signInAgain())).toEqual([]);
});

test("a moved login loses the former client's chat, although it wrote there", async ({ company }) => {
  const { login, wrongId, rightId, moveTo, signInAgain } = await addMisplacedLogin(company);
  await say(login, await openChat(login, 'client', wrongId), 'These are not my episodes');

  await moveTo(rightId);

  expect(await inboxOf(await signInAgain())).toEqual([]);
});

test('what a moved login had read does not come to show as seen by the studio', async ({ company }) => {
  const { login, wrongId, rightId, moveTo } = await addMisplacedLogin(company);
  const owner = await company.hire('client', { clientId: wrongId });
  const conversationId = await openChat(owner, 'client', wrongId);
  const { position } = await say(owner, conversationId, 'When do we film?');
  await login.call(markConversationRead, { conversationId, position });

  await moveTo(rightId);

  expect(await owner.call(listMessages, { conversationId })).toMatchObject({ seenPosition: 0 });
});

test('saving a login with the same client leaves it signed in', async ({ company }) => {
  const { login, wrongId, moveTo } = await addMisplacedLogin(company);

  await moveTo(wrongId);

  expect(await login.call(getProfile)).toMatchObject({ clientId: wrongId });
});

test("a client's login cannot be left without a client", async ({ company }) => {
  const { moveTo } = await addMisplacedLogin(company);

  await expect(moveTo(null)).rejects.toHaveProperty('fields.clientId');
});

test('a login cannot move to a client in the trash', async ({ company }) => {
  const { rightId, moveTo, trash } = await addMisplacedLogin(company);
  await trash(rightId);

  await expect(moveTo(rightId)).rejects.toMatchObject({ code: 'login_client_in_trash' });
});

test('a login cannot be reactivated while its client is in the trash', async ({ company }) => {
  const { manager, login, wrongId, trash } = await addMisplacedLogin(company);
  await trash(wrongId);

  const attempt = manager.call(setLoginActive, { userId: login.id, active: true });

  await expect(attempt).rejects.toMatchObject({ code: 'login_client_in_trash' });
});

test('restoring a client does not reactivate a login that has moved away', async ({ company }) => {
  const { manager, login, wrongId, rightId, moveTo, trash } = await addMisplacedLogin(company);
  await trash(wrongId);
  await moveTo(rightId);

  await manager.call(restoreFromTrash, { id: wrongId });

  expect(await manager.call(getLogin, { userId: login.id })).toMatchObject({ active: false });
});
