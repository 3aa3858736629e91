import { useNavigation } from '@react-navigation/native';
import { formatMoment } from '@studio/domain/videos/moment';
import type { Video } from '@studio/domain/videos/video';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MediaImage, radius, space, Text, Touchable, useColors } from '../../ui/index.ts';
import { FixedScheme } from '../../ui/theme.ts';
import { useText } from './text.ts';

/** Says why a version has no picture yet. */
export function NotPlayable({ video }: { video: Video }): ReactElement {
  const t = useText();
  const colors = useColors();
  const hasFailed = video.state === 'failed';

  return (
    <View style={styles.message}>
      {!hasFailed && <ActivityIndicator color={colors.muted} />}
      <Text variant="secondary" color={hasFailed ? 'danger' : 'muted'} centered>
        {t(hasFailed ? 'failedHint' : 'processingHint')}
      </Text>
    </View>
  );
}

function PosterFace({ video }: { video: Video }): ReactElement {
  const { fill, scrim, text } = useColors();

  return (
    <View style={[styles.poster, { backgroundColor: fill }]}>
      {video.link ? (
        <>
          <MediaImage link={video.link} size="full" style={StyleSheet.absoluteFill} />
          <View style={[styles.play, { backgroundColor: scrim }]}>
            <Play color={text} fill={text} size={22} />
          </View>
          <View style={[styles.length, { backgroundColor: scrim }]}>
            <Text variant="caption" weight="medium">
              {formatMoment(video.seconds)}
            </Text>
          </View>
        </>
      ) : (
        <NotPlayable video={video} />
      )}
    </View>
  );
}

/** Opens the version in the player. */
export function Poster({ video }: { video: Video }): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={t('watchVersion', { number: video.version })}
      onPress={() => navigation.navigate('Review', { episodeId: video.episodeId, videoId: video.id })}
    >
      <FixedScheme value="dark">
        <PosterFace video={video} />
      </FixedScheme>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  poster: {
    aspectRatio: 16 / 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
  },
  play: { padding: space.lg, borderRadius: radius.round },
  length: {
    position: 'absolute',
    bottom: space.sm,
    end: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
  },
  message: { gap: space.sm, padding: space.lg },
});
