import { SEATS } from '@studio/domain/episodes/stages';
import { makeClip } from '@studio/server/test/clips';
import {
  createEpisode,
  deliverResults,
  edit,
  openEpisode,
  sendToClient,
  watchAndApprove,
} from '../producing.ts';
import { uploadFromGallery } from '../uploading.ts';
import { NAMES, type NewStudio } from './newStudio.ts';

const TEAM = SEATS.map((role) => ({ role, name: NAMES[role] }));

export async function bookTheShoot({ turnOf }: NewStudio) {
  await turnOf('client', async (phone) => {
    await phone.tap('Book a shoot');
    await phone.tap('9:00 AM');
    await phone.tap('Book this time');
    await phone.see('Awaiting confirmation');
    await phone.see('Tue 5 Jan');
  });

  await turnOf('operations', async (phone) => {
    await createEpisode(phone, 'Dijla Café', TEAM);
    await phone.goBack();

    await phone.tap(/Bookings to confirm/);
    await phone.tap('Confirm the appointment');
    await phone.choose('Photographer', NAMES.photographer);
    await phone.tap('Oud night');
    await phone.tap('Confirm the appointment');
    await phone.see('Nothing to decide');
  });
}

export async function editAndRevise({ company, turnOf }: NewStudio) {
  await turnOf('editor', (phone) => edit(phone, company));

  await turnOf('client', async (phone) => {
    await phone.tap('Watch and review');
    await phone.tap('Request an edit');
    await phone.type('What should change?', 'Cut the pause');
    await phone.tap('Send the request');
    await phone.see('1 open edit request');
  });

  await turnOf('editor', async (phone) => {
    await phone.see(/Cut the pause/);
    await openEpisode(phone);
    await uploadFromGallery(phone, await makeClip());
    await sendToClient(phone, company, 'The pause is gone');
  });

  await turnOf('client', watchAndApprove);
}

export async function reportTheResults({ turnOf }: NewStudio) {
  await turnOf('publisher', async (phone) => {
    await phone.tap('Promotion');
    await phone.tap(/Oud night/);
    await deliverResults(phone);
  });
}
