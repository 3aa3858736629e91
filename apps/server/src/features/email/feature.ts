import type { Feature } from '../../feature.ts';
import { sendEmailNotice } from './emailClient.ts';

export const email: Feature = { routes: [], jobs: [sendEmailNotice] };
