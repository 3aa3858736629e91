import type { Demo } from './demo.ts';

export async function episodeIdOf(demo: Demo, title: string): Promise<string> {
  const episode = await demo.tx
    .selectFrom('episodes')
    .select('id')
    .where('title', '=', title)
    .executeTakeFirstOrThrow();

  return episode.id;
}
