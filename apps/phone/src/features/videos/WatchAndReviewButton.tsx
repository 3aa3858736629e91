import { useNavigation } from '@react-navigation/native';
import type { Video } from '@studio/domain/videos/video';
import type { ReactElement } from 'react';
import { Button } from '../../ui/index.ts';
import { useText } from './text.ts';

export function WatchAndReviewButton({ video }: { video: Video }): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  return (
    <Button
      label={t('watchAndReview')}
      onPress={() => navigation.navigate('Review', { episodeId: video.episodeId, videoId: video.id })}
    />
  );
}
