import { STAMP_UPLOAD } from '@studio/domain/company/endpoints';
import type { MediaLink } from '@studio/domain/media/endpoints';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useUpload } from '../../api/uploadFile.ts';
import { useDevice } from '../../device/device.ts';
import { Field } from '../../forms/index.ts';
import { Button, ErrorText, Inline, MediaImage, radius, Stack } from '../../ui/index.ts';
import { useText } from './text.ts';

// White in dark mode too, as it will be on paper.
const ON_PAPER = { width: 88, height: 88, borderRadius: radius.thumbnail, backgroundColor: 'white' };

export function StampField({
  saved,
  onChange,
}: {
  saved: MediaLink | null;
  onChange(stampId: string): void;
}): ReactElement {
  const t = useText();
  const { photos } = useDevice();
  const upload = useUpload(STAMP_UPLOAD);
  const [chosenUri, setChosenUri] = useState<string>();

  const choose = useMutation({
    async mutationFn() {
      const [photo] = await photos.pick(1);
      if (!photo) return;

      onChange(await upload(photo));
      setChosenUri(photo.uri);
    },
  });

  return (
    <Field label={t('stamp')} hint={t('stampHint')}>
      <Inline gap="lg">
        {chosenUri ? (
          <Image
            source={chosenUri}
            contentFit="contain"
            accessible
            accessibilityLabel={t('stamp')}
            style={ON_PAPER}
          />
        ) : null}
        {!chosenUri && saved && <MediaImage link={saved} fit="contain" label={t('stamp')} style={ON_PAPER} />}
        <Stack grow>
          <Button
            look="secondary"
            label={t('chooseStamp')}
            isBusy={choose.isPending}
            onPress={choose.mutate}
          />
        </Stack>
      </Inline>
      <ErrorText error={choose.error} />
    </Field>
  );
}
