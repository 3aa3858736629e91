import { randomUUID } from 'node:crypto';
import type { Currency } from '@studio/domain/money/money';
import { storePrices } from '@studio/server/features/programs/priceFiles';
import { createProgram } from '@studio/server/features/programs/saveProgram';
import type { Demo } from './demo.ts';

interface Story {
  name: string;
  description: string;
  file?: { fileName: string; daysAgo: number; currency: Currency; amounts: Record<string, number> };
}

const STORIES: Story[] = [
  {
    name: 'صباح بغداد',
    description: 'برنامج صباحي أسبوعي يستضيف أصحاب المشاريع.',
    file: {
      fileName: 'أسعار الرعاية.xlsx',
      daysAgo: 18,
      currency: 'IQD',
      amounts: {
        'رعاية حلقة كاملة': 2_500_000,
        'استضافة عشر دقائق': 1_250_000,
        'تقرير من موقع العميل': 900_000,
        'فاصل إعلاني': 400_000,
        'شعار على الشاشة': 150_000,
      },
    },
  },
  {
    name: 'Monthly reels',
    description: 'Filming, editing and publishing, by subscription.',
    file: {
      fileName: 'reel-packages.csv',
      daysAgo: 2,
      currency: 'USD',
      amounts: {
        'Four reels': 650_00,
        'Eight reels': 1200_00,
        'Twelve reels': 1680_00,
        'Drone shots': 150_00,
      },
    },
  },
  { name: 'Founders podcast', description: 'A filmed conversation of forty minutes, cut into six clips.' },
];

export async function seedPrograms(demo: Demo): Promise<void> {
  const { pr } = demo.people;

  for (const { file, ...program } of STORIES) {
    const { id: programId } = await createProgram(demo.as(pr, demo.at(-30, 11)), {
      id: randomUUID(),
      ...program,
    });
    if (!file) continue;

    const { fileName, daysAgo, currency, amounts } = file;
    const rows = Object.entries(amounts).map(([name, amount]) => ({ name, price: { amount, currency } }));
    await storePrices(
      demo.as(pr, demo.at(-daysAgo, 12, 20)),
      { id: randomUUID(), programId, fileName },
      rows,
    );
  }
}
