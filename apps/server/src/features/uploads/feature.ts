import type { Feature } from '../../feature.ts';
import { clearAbandonedUploads } from './clearAbandonedUploads.ts';

export const uploads: Feature = { routes: [], jobs: [clearAbandonedUploads] };
