import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { listEditRequests } from '@studio/domain/videos/editRequests';
import { approveVideo, getReview, sendReadyMessage } from '@studio/domain/videos/endpoints';
import { isOpenToEdits, leadVersion } from '@studio/domain/videos/video';
import Film from 'lucide-react-native/icons/film';
import { useEffect, useRef, type ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useList, useRead } from '../../api/queries.ts';
import type { PlayerControls } from '../../device/VideoPlayer.tsx';
import {
  ButtonRow,
  Chip,
  ChipStrip,
  EmptyState,
  QueryList,
  QueryView,
  Screen,
  useIsTextLarge,
  WriteButton,
} from '../../ui/index.ts';
import { EditRequestCard } from './editRequests/EditRequestCard.tsx';
import { NoRequests, RequestsHeading } from './editRequests/listParts.tsx';
import { RequestEditButton } from './editRequests/RequestEditButton.tsx';
import type { ReviewPlace } from './place.ts';
import { PlayerPane } from './PlayerPane.tsx';
import { ReadyMessageButton, type VersionProps } from './ReadyMessageButton.tsx';
import { useText } from './text.ts';
import { VersionCard } from './VersionCard.tsx';

function VersionPicker({ review: { episodeId, versions }, video }: VersionProps): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  return (
    <ChipStrip>
      {versions.map(({ id, version }) => (
        <Chip
          key={id}
          label={t('version', { number: version })}
          isSelected={id === video.id}
          onPress={() => navigation.navigate('Review', { episodeId, videoId: id })}
        />
      ))}
    </ChipStrip>
  );
}

function Verdicts({ review, video, pause }: VersionProps & { pause(): number }): ReactElement {
  const t = useText();

  return (
    <ButtonRow>
      <RequestEditButton videoId={video.id} pause={pause} />
      {review.stage === 'editing' && (
        <WriteButton
          endpoint={approveVideo}
          input={{ videoId: video.id }}
          label={t('approve')}
          question={{ title: t('approveTitle', { number: video.version }), message: t('approveMessage') }}
        />
      )}
    </ButtonRow>
  );
}

function VersionReview({ review, video, cue }: VersionProps & Pick<ReviewPlace, 'cue'>): ReactElement {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const player = useRef<PlayerControls>(null);
  const requests = useList(listEditRequests, { episodeId: review.episodeId });
  const isOpen = isOpenToEdits(review.stage);
  const mayRelease = useMayCall(sendReadyMessage) && isOpen && video.state === 'draft';
  const mayJudge = useMayCall(approveVideo) && isOpen && video.releasedAt !== null;

  // A screen that opens over this one leaves it mounted, and the video would play on unseen.
  useEffect(() => navigation.addListener('blur', () => player.current?.pause()), [navigation]);

  const nextStep = mayRelease ? (
    <ReadyMessageButton review={review} video={video} />
  ) : (
    mayJudge && <Verdicts review={review} video={video} pause={() => player.current?.pause() ?? 0} />
  );

  // With large text, a footer and the player would leave the list no room, so the buttons scroll with it.
  return (
    <Screen holdsList title={review.title} footer={!isTextLarge && nextStep}>
      <PlayerPane key={video.id} ref={player} video={video} cue={cue} />
      <QueryList
        asCards
        query={requests}
        header={
          <>
            {isTextLarge && nextStep}
            {review.versions.length > 1 && <VersionPicker review={review} video={video} />}
            <VersionCard review={review} video={video} />
            <RequestsHeading openCount={review.openRequestCount} />
          </>
        }
        empty={<NoRequests mayAsk={mayJudge} />}
        renderRow={(request) => <EditRequestCard key={request.id} request={request} />}
      />
    </Screen>
  );
}

/** Navigating to this screen while it is open moves its player to that version and moment. */
export function ReviewScreen({ route }: StaticScreenProps<ReviewPlace>): ReactElement {
  const t = useText();
  const { episodeId, videoId, cue } = route.params;
  const query = useRead(getReview, { episodeId });

  const review = query.data;
  const video = review && (review.versions.find(({ id }) => id === videoId) ?? leadVersion(review.versions));
  if (video) return <VersionReview review={review} video={video} cue={cue} />;

  return (
    <Screen title={review?.title ?? ''}>
      <QueryView query={query}>{() => <EmptyState icon={Film} title={t('noVersion')} />}</QueryView>
    </Screen>
  );
}
