import { randomUUID } from 'node:crypto';
import { setLeadReminder } from '@studio/server/features/salesInbox/reminders';
import { createLead } from '@studio/server/features/salesInbox/saveLead';
import type { Demo } from './demo.ts';
import { readAndSend } from './messages.ts';

interface Story {
  name: string;
  phone?: string;
  email?: string;
  enquiry: string;
  askedMinutesAgo: number;
  isColleagues?: boolean;
  reply?: { afterMinutes: number; body: string };
  followUp?: string;
}

const STORIES: Story[] = [
  {
    name: 'Babylon Fitness',
    phone: '+9647700000204',
    enquiry: 'We open a second gym next month. What would eight reels cost?',
    askedMinutesAgo: 4300,
    reply: {
      afterMinutes: 12,
      body: 'Called them: eight reels a month are $1,200, filming and publishing included.',
    },
    followUp: 'Ask whether the opening date is fixed',
  },
  {
    name: 'مطعم السمك المسكوف',
    phone: '+9647800000201',
    enquiry: 'نريد فيديو تعريفي للمطعم قبل رمضان.',
    askedMinutesAgo: 2900,
    isColleagues: true,
    reply: { afterMinutes: 48, body: 'اتصلت بهم واتفقنا على زيارة الاستوديو الأسبوع القادم.' },
  },
  {
    name: 'Zawraa Pharmacy',
    phone: '+9647700000205',
    enquiry: 'Do you also run the promotion, or only film?',
    askedMinutesAgo: 1400,
    reply: { afterMinutes: 7, body: 'Told them that we do both, and send the results of every promotion.' },
  },
  {
    name: 'Ishtar Jewellery',
    phone: '+9647700000202',
    email: 'shop@ishtar-jewellery.example',
    enquiry: 'Can you film our new collection in the shop?',
    askedMinutesAgo: 52,
  },
  {
    name: 'روضة البراعم',
    phone: '+9647500000203',
    enquiry: 'كم سعر الاشتراك الشهري؟',
    askedMinutesAgo: 14,
    isColleagues: true,
  },
];

export async function seedLeads(demo: Demo): Promise<void> {
  for (const { askedMinutesAgo, isColleagues, reply, followUp, ...details } of STORIES) {
    const seller = isColleagues ? demo.colleagues.sales : demo.people.sales;
    const lead = { id: randomUUID(), ownerId: seller.id, phone: null, email: null, ...details };
    await createLead(demo.as(seller, demo.minutesAgo(askedMinutesAgo)), lead);

    if (reply) {
      const replying = demo.as(seller, demo.minutesAgo(askedMinutesAgo - reply.afterMinutes));
      await readAndSend(replying, lead.id, { body: reply.body });
    }
    if (followUp)
      await setLeadReminder(demo.as(seller), { leadId: lead.id, remindAt: demo.at(1, 11), note: followUp });
  }
}
