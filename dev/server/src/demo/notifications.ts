import type { Demo } from './demo.ts';

/** People have read what came before yesterday, as they would have in a real studio. */
export async function readOldNotifications(demo: Demo): Promise<void> {
  await demo.tx
    .updateTable('notifications')
    .set({ readAt: demo.now })
    .where('createdAt', '<', demo.at(-1, 0))
    .execute();
}
