import { withdrawVideo } from '@studio/domain/videos/endpoints';
import { endedEditing } from '@studio/domain/videos/video';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useApi } from '../../api/api.ts';
import { ButtonRow, Card, IconButton, Inline, Stack, Text, WriteButton } from '../../ui/index.ts';
import { DownloadButton } from './DownloadButton.tsx';
import { ReadyMessageButton, type VersionProps } from './ReadyMessageButton.tsx';
import { useText } from './text.ts';
import { VersionSummary } from './VersionSummary.tsx';

const MAX_NAME_LENGTH = 60;

/** Only letters and digits, so that no title can be read as a path. */
function fileNameOf({ review, video }: VersionProps): string {
  const title = review.title.slice(0, MAX_NAME_LENGTH).replace(/[^\p{L}\p{N}]+/gu, '-');
  return `${title}-v${video.version}.mp4`;
}

export function VersionCard({ review, video }: VersionProps): ReactElement {
  const t = useText();
  const api = useApi();
  const mayEdit = useMayCall(withdrawVideo);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { link, downloadFile } = video;

  return (
    <Card>
      <Inline align="flex-start">
        <Stack grow>
          <VersionSummary video={video} />
        </Stack>
        {mayEdit && (
          <IconButton
            icon={Ellipsis}
            color="muted"
            label={t('more')}
            onPress={() => setIsCorrecting(!isCorrecting)}
          />
        )}
      </Inline>
      {link && !video.hasEveryRendition && (
        <Text variant="caption" color="muted">
          {t('moreQualities')}
        </Text>
      )}
      {link && downloadFile ? (
        <DownloadButton
          key={video.id}
          url={api.mediaUrl(link, downloadFile)}
          fileName={fileNameOf({ review, video })}
        />
      ) : null}
      {isCorrecting && (
        <ButtonRow>
          {video.releasedAt ? <ReadyMessageButton review={review} video={video} /> : null}
          {!endedEditing(video) && (
            <WriteButton
              look="plain"
              endpoint={withdrawVideo}
              input={{ videoId: video.id }}
              label={t('withdraw')}
              question={{
                title: t('withdrawTitle', { number: video.version }),
                message: t('withdrawMessage'),
              }}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}
