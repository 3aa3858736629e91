import type { Demo } from './demo.ts';

export async function episodeIdOf(demo: Demo, title: string): Promise<string> {
  const { tx } = demo.as(demo.people.operations);
  const episode = await tx
    .selectFrom('episodes')
    .select('id')
    .where('title', '=', title)
    .executeTakeFirstOrThrow();

  return episode.id;
}
