import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/chat/messageEndpoints';
import type { Actor, WriteContext } from '@studio/server/context';
import { afterMessage } from '@studio/server/features/afterMessage';
import { chatImage, chatVoice } from '@studio/server/features/chat/attachments';
import { createGroup } from '@studio/server/features/chat/groups';
import { markConversationRead } from '@studio/server/features/chat/markConversationRead';
import { openConversation } from '@studio/server/features/chat/openConversation';
import { sendMessages } from '@studio/server/features/chat/sendMessages';
import { askQuestion } from '@studio/server/features/quickQuestions/askQuestion';
import { withScratchFolder } from '@studio/server/media/scratchFolder';
import type { Demo } from './demo.ts';
import { episodeIdOf } from './episodeIdOf.ts';
import { storeDrawing, storeFile } from './media.ts';

const MINUTES_BETWEEN_LINES = 4;
const VOICE_SECONDS = 6;

const LANTERNS = `
  <svg xmlns="http://www.w3.org/2000/svg" width="900" height="900">
    <rect width="900" height="900" fill="#1b2447"/>
    <circle cx="720" cy="170" r="80" fill="#f7e3a1"/><circle cx="750" cy="150" r="72" fill="#1b2447"/>
    ${[330, 460, 380].map((drop, index) => `<path d="M${160 + index * 190} 0v${drop}l-55 70 20 130h70l20-130-55-70" stroke="#e0a23b" stroke-width="6" fill="#f2b654"/>`).join('')}
    <rect y="780" width="900" height="120" fill="#11162e"/>
  </svg>`;

type Content = Partial<InputOf<typeof endpoints.sendMessage>>;

export async function readAndSend(
  context: WriteContext,
  conversationId: string,
  content: Content,
): Promise<void> {
  const input = { id: randomUUID(), conversationId, type: 'text' as const, body: '', ...content };
  const sent = await sendMessages(context.tx, conversationId, [{ sender: context, input }], afterMessage);
  for (const { position } of sent) await markConversationRead(context, { conversationId, position });
}

async function converse(
  demo: Demo,
  conversationId: string,
  beganMinutesAgo: number,
  lines: [Actor, string][],
): Promise<void> {
  for (const [index, [speaker, body]] of lines.entries()) {
    const time = demo.minutesAgo(beganMinutesAgo - index * MINUTES_BETWEEN_LINES);
    await readAndSend(demo.as(speaker, time), conversationId, { body });
  }
}

async function seedPreparationChat(demo: Demo): Promise<void> {
  const { client, preparer } = demo.people;
  const subjectId = await episodeIdOf(demo, 'Ramadan evenings teaser');
  const { id } = await openConversation(demo.as(client), { kind: 'preparation', subjectId });

  await converse(demo, id, 600, [
    [preparer, 'Here is the first draft of the script: https://docs.example/ramadan-teaser'],
    [client, 'I love the opening. Can we show the terrace after sunset?'],
    [preparer, 'Of course. Send me a picture of it and I will add it to the shot list.'],
  ]);

  const later = demo.as(client, demo.minutesAgo(40));
  await readAndSend(later, id, {
    type: 'image',
    mediaId: await storeDrawing(later, chatImage, id, LANTERNS),
  });

  await withScratchFolder(async (folder) => {
    const file = path.join(folder, 'tone.m4a');
    await promisify(execFile)('ffmpeg', ['-f', 'lavfi', '-i', `sine=330:duration=${VOICE_SECONDS}`, file]);
    const mediaId = await storeFile(later, chatVoice, id, file);
    await readAndSend(later, id, { type: 'voice', mediaId, voiceSeconds: VOICE_SECONDS });
  });
}

async function ask(demo: Demo, minutesAgo: number, episodeTitle: string, question: string): Promise<string> {
  const id = randomUUID();
  const episodeId = await episodeIdOf(demo, episodeTitle);
  const template = await demo.tx
    .selectFrom('questionTemplates')
    .select('id')
    .where('textEn', '=', question)
    .executeTakeFirstOrThrow();

  const asking = demo.as(demo.people.client, demo.minutesAgo(minutesAgo));
  await askQuestion(asking, { id, episodeId, templateId: template.id, details: '' });
  return id;
}

async function seedClientChats(demo: Demo): Promise<void> {
  const { client, operations, publisher, editor } = demo.people;
  const subjectId = demo.clientIds.cafe;

  const withStudio = await openConversation(demo.as(client), { kind: 'client', subjectId });
  await converse(demo, withStudio.id, 1700, [
    [client, 'Good morning. Could the crew come a little earlier next time? We get busy at noon.'],
    [operations, 'Good morning, Samer. Yes, we will plan the next shoot for nine.'],
  ]);

  const answered = await ask(demo, 200, 'The winter menu', 'Can we change the music?');
  await converse(demo, answered, 185, [[editor, 'Yes. I will try a quieter oud track in the next version.']]);
  await ask(demo, 25, 'Meet the baker', 'When will it be published?');

  const withPublisher = await openConversation(demo.as(client), { kind: 'publisher', subjectId });
  await converse(demo, withPublisher.id, 320, [
    [client, 'Please tag our second branch in the next post.'],
    [publisher, 'Will do. The breakfast reel has passed 40,000 views, by the way.'],
  ]);
}

async function seedStaffChats(demo: Demo): Promise<void> {
  const { management, operations, photographer, hr } = demo.people;

  const everyone = await createGroup(demo.as(management, demo.minutesAgo(3000)), {
    id: randomUUID(),
    title: 'Studio team',
    memberIds: demo.staff.map((person) => person.id),
  });
  await converse(demo, everyone.id, 1500, [
    [management, 'Well done on the showroom tour, everyone. The client has asked for more.'],
    [demo.colleagues.editor, 'عاشت إيدكم! النسخة الجديدة لعيادة النور جاهزة باچر.'],
    [hr, 'A reminder to send your leave requests before the end of the week.'],
  ]);

  const direct = await openConversation(demo.as(operations), { kind: 'direct', subjectId: photographer.id });
  await converse(demo, direct.id, 95, [
    [operations, 'Is the second light back from repair?'],
    [photographer, 'I picked it up this morning. It is in the van.'],
  ]);
}

export async function seedMessages(demo: Demo): Promise<void> {
  await seedStaffChats(demo);
  await seedClientChats(demo);
  await seedPreparationChat(demo);
}
