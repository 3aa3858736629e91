import { updateSettings } from '@studio/server/features/company/settings';
import { stampPurpose } from '@studio/server/features/company/stamp';
import type { Demo } from './demo.ts';
import { storeDrawing } from './media.ts';

const STAMP = `
  <svg xmlns="http://www.w3.org/2000/svg" width="480" height="480">
    <g transform="rotate(-9 240 240)" fill="#24409a" font-family="sans-serif" font-weight="bold" text-anchor="middle">
      <circle cx="240" cy="240" r="224" fill="none" stroke="#24409a" stroke-width="12"/>
      <circle cx="240" cy="240" r="200" fill="none" stroke="#24409a" stroke-width="4"/>
      <path d="M212 92 L284 134 L212 176 Z"/>
      <text x="240" y="264" font-size="76">SUMER</text>
      <text x="240" y="318" font-size="42">STUDIO</text>
      <text x="240" y="378" font-size="26">BAGHDAD</text>
    </g>
  </svg>`;

export async function seedCompany(demo: Demo): Promise<void> {
  const director = demo.people.management;
  const context = demo.as(director, demo.at(-120, 9));

  await updateSettings(context, {
    name: 'Sumer Studio',
    timeZone: context.timeZone,
    weekdaysOff: [5],
    stageDays: { prep: 2, filming: 2, editing: 3, publishing: 1, promotion: 7, results: 2 },
    directorId: director.id,
    stampId: await storeDrawing(context, stampPurpose, null, STAMP),
  });
}
