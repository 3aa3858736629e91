import { RESULTS_UPLOAD, type Episode } from '@studio/domain/episodes/episode';
import { deliverResults } from '@studio/domain/episodes/steps';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useMayCall } from '../../../accounts/hooks.ts';
import { useCall } from '../../../api/queries.ts';
import { useUpload } from '../../../api/uploadFile.ts';
import { useDevice } from '../../../device/device.ts';
import { Button, ErrorText, Stack, Text, ViewableImage } from '../../../ui/index.ts';
import type { StageProps } from './StageFrame.tsx';
import { useText } from './text.ts';

function DeliverButton({ episode }: { episode: Episode }): ReactElement {
  const t = useText();
  const { photos } = useDevice();
  const upload = useUpload(RESULTS_UPLOAD, episode.id);
  const deliver = useCall(deliverResults);
  const isFirst = episode.completedAt === null;

  const delivery = useMutation({
    async mutationFn() {
      const [photo] = await photos.pick(1);
      if (photo) await deliver({ episodeId: episode.id, imageId: await upload(photo) });
    },
  });

  return (
    <Stack gap="xs">
      <Button
        look={isFirst ? 'primary' : 'plain'}
        label={t(isFirst ? 'addResults' : 'replaceResults')}
        isBusy={delivery.isPending}
        onPress={delivery.mutate}
      />
      {isFirst && (
        <Text variant="caption" color="muted" centered>
          {t('resultsHint')}
        </Text>
      )}
      <ErrorText error={delivery.error} />
    </Stack>
  );
}

export function ResultsStage({ episode, status }: StageProps): ReactElement {
  const t = useText();
  const mayDeliver = useMayCall(deliverResults);

  return (
    <>
      {episode.resultsImage && (
        <ViewableImage
          link={episode.resultsImage}
          size="full"
          label={t('resultsImage')}
          style={{ aspectRatio: 4 / 3 }}
        />
      )}
      {status !== 'upcoming' && mayDeliver && <DeliverButton episode={episode} />}
    </>
  );
}
