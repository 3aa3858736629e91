import { MASTER_PLAYLIST, type Video } from '@studio/domain/videos/video';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useApi } from '../../api/api.ts';
import { useDevice } from '../../device/device.ts';
import type { VideoPlayerProps } from '../../device/VideoPlayer.tsx';
import { AlertText, Button, Stack, useColors, useCommonText } from '../../ui/index.ts';
import { FixedScheme } from '../../ui/theme.ts';
import { NotPlayable } from './Poster.tsx';
import { useText } from './text.ts';

/** An upright video takes no more than this, to leave room for the requests under it. */
const MAX_SHARE_OF_HEIGHT = 0.42;
const WIDE_SHAPE = 16 / 9;

type PaneProps = { video: Video } & Pick<VideoPlayerProps, 'cue' | 'ref'>;

function Picture({ video, ...player }: PaneProps): ReactElement {
  const t = useText();
  const common = useCommonText();
  const api = useApi();
  const { VideoPlayer } = useDevice();
  const [hasFailed, setHasFailed] = useState(false);

  if (!video.link) return <NotPlayable video={video} />;
  if (hasFailed) {
    return (
      <Stack align="center">
        <AlertText variant="body" color="muted" centered>
          {t('playbackFailed')}
        </AlertText>
        <Button look="secondary" label={common('retry')} onPress={() => setHasFailed(false)} />
      </Stack>
    );
  }
  return (
    <VideoPlayer
      {...player}
      url={api.mediaUrl(video.link, MASTER_PLAYLIST)}
      onFailed={() => setHasFailed(true)}
    />
  );
}

function Pane(props: PaneProps): ReactElement {
  const screen = useWindowDimensions();
  const shape = props.video.link ? props.video.width / props.video.height : WIDE_SHAPE;
  const height = Math.min(screen.width / shape, screen.height * MAX_SHARE_OF_HEIGHT);

  return (
    <View style={{ height, justifyContent: 'center', backgroundColor: useColors().canvas }}>
      <Picture {...props} />
    </View>
  );
}

export function PlayerPane(props: PaneProps): ReactElement {
  return (
    <FixedScheme value="dark">
      <Pane {...props} />
    </FixedScheme>
  );
}
