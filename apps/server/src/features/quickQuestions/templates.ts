import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type * as endpoints from '@studio/domain/quickQuestions/endpoints';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import { fetchPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusals.ts';
import { announce, type Audience } from '../../live/announce.ts';

const AUDIENCE: Audience = { roles: ['client', 'operations', 'management'] };

export function listQuestionTemplates(
  { db }: RequestContext,
  { stage, ...page }: InputOf<typeof endpoints.listQuestionTemplates>,
): Promise<Page<endpoints.QuestionTemplate>> {
  let templates = db.selectFrom('questionTemplates').selectAll().where('removedAt', 'is', null);
  if (stage) templates = templates.where('stage', '=', stage);

  return fetchPage(templates, page, ['stage', 'position']);
}

export async function saveQuestionTemplate(
  context: WriteContext,
  { id, ...template }: endpoints.QuestionTemplate,
): Promise<{ id: string }> {
  const { tx } = context;

  await tx
    .insertInto('questionTemplates')
    .values({ id, ...template })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ ...template, removedAt: null }))
    .execute();

  await recordAudit(context, 'question_template_saved', id, template);
  await announce(tx, { topic: 'questionTemplates' }, AUDIENCE);
  return { id };
}

export async function removeQuestionTemplate(context: WriteContext, { id }: { id: string }): Promise<void> {
  const { tx, now } = context;

  const removed = await tx
    .updateTable('questionTemplates')
    .set({ removedAt: now })
    .where('id', '=', id)
    .returning('textEn')
    .executeTakeFirstOrThrow(notFound);

  await recordAudit(context, 'question_template_removed', id, removed);
  await announce(tx, { topic: 'questionTemplates' }, AUDIENCE);
}
