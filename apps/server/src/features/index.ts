import type { Feature } from '../feature.ts';
import { auth } from './auth/feature.ts';
import { clients } from './clients/feature.ts';
import { company } from './company/feature.ts';
import { email } from './email/feature.ts';
import { episodes } from './episodes/feature.ts';
import { notifications } from './notifications/feature.ts';
import { people } from './people/feature.ts';
import { push } from './push/feature.ts';

export const features: Feature[] = [auth, clients, company, email, episodes, notifications, people, push];
