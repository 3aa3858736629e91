import type { Feature } from '../../feature.ts';
import { clearAbandonedUploads } from './clearAbandonedUploads.ts';
import { releaseUnusedMedia } from './releaseUnusedMedia.ts';

export const uploads: Feature = { routes: [], jobs: [releaseUnusedMedia, clearAbandonedUploads] };
