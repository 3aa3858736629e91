import type { VideoState } from '@studio/domain/videos/video';
import type { ReactElement } from 'react';
import { Badge, type Tone } from '../../ui/index.ts';
import { useText } from './text.ts';

const TONES: Record<VideoState, Tone> = {
  processing: 'muted',
  failed: 'danger',
  draft: 'warning',
  released: 'accent',
  approved: 'success',
  final: 'success',
};

export function VersionBadge({ state }: { state: VideoState }): ReactElement {
  const t = useText();

  return <Badge label={t(state)} tone={TONES[state]} />;
}
