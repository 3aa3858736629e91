import { z } from 'zod';
import { id, instant, named } from '../api/fields.ts';
import { mediaLink } from '../media/endpoints.ts';

/** Its `refId` is the task's id, which the phone makes before the task exists. */
export const DESIGN_IMAGE_UPLOAD = 'design_image';

export const MAX_DESIGN_IMAGES = 10;

/** The `refId` of each of these notifications is a design task's id. */
export type DesignNoticeKind =
  | 'design_requested'
  | 'design_changed'
  | 'design_delivered'
  | 'design_returned'
  | 'design_accepted'
  | 'design_overdue'
  | 'design_withdrawn';

const status = z.enum(['todo', 'delivered', 'returned', 'accepted']);

export type DesignStatus = z.infer<typeof status>;

/** A task can be delivered, and can be late, only in these. */
export const WITH_DESIGNER: DesignStatus[] = ['todo', 'returned'];

/** 'open' is all that is with the designer. */
export const designView = z.enum(['open', 'returned', 'delivered', 'accepted']);

export type DesignView = z.infer<typeof designView>;

export const designTaskSummary = z.object({
  id,
  title: z.string(),
  clientId: id,
  clientName: z.string(),
  status,
  dueAt: instant,
  /** Null once they have left or changed role. */
  designer: named.nullable(),
  /** The first image of the latest delivery, or else of the brief. */
  cover: mediaLink.nullable(),
});

export type DesignTaskSummary = z.infer<typeof designTaskSummary>;

export const designTask = designTaskSummary.extend({
  brief: z.string(),
  images: z.array(mediaLink),
  episodeId: id.nullable(),
  episodeTitle: z.string().nullable(),
  requesterName: z.string(),
  /** Latest first. */
  steps: z.array(
    z.object({
      id: z.int(),
      status,
      note: z.string(),
      images: z.array(mediaLink),
      byName: z.string(),
      at: instant,
    }),
  ),
});

export type DesignTask = z.infer<typeof designTask>;
