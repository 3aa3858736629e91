import type { ReactElement } from 'react';
import { EpisodeSection } from './EpisodeSection.tsx';
import { useText } from './text.ts';

export function FilmingSchedule(): ReactElement {
  const t = useText();
  return <EpisodeSection title={t('filmingSchedule')} filters={{ stage: 'filming' }} />;
}
