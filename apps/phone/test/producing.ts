import { ROLE_NAMES, type Role } from '@studio/domain/people/roles';
import { makeClip } from '@studio/server/test/clips';
import type { Company } from '@studio/server/test/startCompany';
import type { Phone } from './phone.tsx';
import { putImageInGallery, uploadFromGallery } from './uploading.ts';

export function seeStage(phone: Phone, stage: string) {
  return phone.seeHeading(`${stage}, current stage`);
}

export async function createEpisode(phone: Phone, clientName: string, team: { role: Role; name: string }[]) {
  await phone.tap('New episode');
  await phone.choose('Client', clientName);
  await phone.type('Title', 'Oud night');
  for (const { role, name } of team) await phone.choose(ROLE_NAMES[role].en, name);
  await phone.tap('Create the episode');
  await seeStage(phone, 'Preparation');
}

export async function openEpisode(phone: Phone) {
  await phone.tap('Tasks');
  await phone.tap(/Oud night/);
  await phone.see(/^Created by/);
}

export async function prepare(phone: Phone) {
  await openEpisode(phone);
  await phone.tap('Preparation done');
  await phone.tap('Confirm');
  await seeStage(phone, 'Filming');
}

export async function film(phone: Phone) {
  await openEpisode(phone);
  await phone.tap('Start filming');
  await phone.tap('End filming');
  await phone.tap('Confirm');
  await seeStage(phone, 'Editing');
}

/** Waits for the video that has just been uploaded, and releases it. */
export async function sendToClient(phone: Phone, company: Company, message: string) {
  await phone.see('Processing');
  await company.runQueuedJobs();
  await phone.tap('Send to the client');
  await phone.type('Message to the client', message);
  await phone.tap('Send');
  await phone.see(message);
}

export async function edit(phone: Phone, company: Company) {
  await openEpisode(phone);
  await uploadFromGallery(phone, await makeClip());
  await sendToClient(phone, company, 'The first cut is here');
  await phone.see('Sent for review');
}

export async function watchAndApprove(phone: Phone) {
  await phone.tap('Watch and review');

  const player = await phone.screen.findByLabelText('Video player');
  expect(await (await fetch(player.props.placeholder)).text()).toContain('RESOLUTION=320x180');

  await phone.tap('Approve');
  await phone.see('Approved');
  await phone.goBack();
}

export async function publishAndPromote(phone: Phone) {
  await openEpisode(phone);
  await phone.tap('Mark as published');
  await phone.type('Link to the post', 'https://social.example/reel/1');
  await phone.tap('Confirm');
  await phone.tap('Start promotion');
  await phone.see('Running');
}

export async function deliverResults(phone: Phone) {
  await putImageInGallery(phone);

  await phone.tap('Move on to results');
  await phone.tap('Confirm');
  await phone.tap('Add the results image');
  await phone.seeHeading('Results, finished');
}
