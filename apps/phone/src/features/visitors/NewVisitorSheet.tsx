import { logVisitor, VISITOR_PHOTO_UPLOAD } from '@studio/domain/visitors/endpoints';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCall } from '../../api/queries.ts';
import { useDevice } from '../../device/device.ts';
import type { LocalFile } from '../../device/files.ts';
import { FormSheet, TextField, useNewId, useSavingForm } from '../../forms/index.ts';
import { Button, Inline, radius, Stack, useToast } from '../../ui/index.ts';
import { attach, useSendAttachments, type Attachment } from '../attachments/attachment.ts';
import { useText } from './text.ts';

interface NewVisitorSheetProps {
  isCameraDenied: boolean;
  onClose(): void;
}

export function NewVisitorSheet({ isCameraDenied, onClose }: NewVisitorSheetProps): ReactElement {
  const t = useText();
  const toast = useToast();
  const sendPhotos = useSendAttachments(VISITOR_PHOTO_UPLOAD);
  const log = useCall(logVisitor);
  const { Viewfinder } = useDevice();
  const [photo, setPhoto] = useState<Attachment>();
  const [hasNoCamera, setHasNoCamera] = useState(isCameraDenied);

  const form = useSavingForm({
    schema: logVisitor.input,
    defaults: { id: useNewId(), name: '' },
    async save(values) {
      if (photo) await sendPhotos([photo]);
      return log({ ...values, hasNoCamera });
    },
    onSaved() {
      toast(t('sent'));
      onClose();
    },
  });

  function keepPhoto(file: LocalFile): void {
    const taken = attach(file);
    setPhoto(taken);
    form.setValue('photoId', taken.id, { shouldDirty: true });
  }

  function dropPhoto(): void {
    setPhoto(undefined);
    form.setValue('photoId', undefined, { shouldDirty: true });
  }

  const viewfinder = (
    <Viewfinder
      shutterLabel={t('takePhoto')}
      onPhoto={keepPhoto}
      fallback={<Button label={t('withoutPhoto')} onPress={() => setHasNoCamera(true)} />}
    />
  );

  return (
    <FormSheet
      title={t('newVisitor')}
      form={form}
      submitLabel={t('send')}
      onClose={onClose}
      stepBefore={!photo && !hasNoCamera && viewfinder}
    >
      {photo && (
        <Inline>
          <Image
            source={{ uri: photo.file.uri }}
            accessible
            accessibilityLabel={t('photo')}
            style={styles.photo}
          />
          <Stack grow>
            <Button look="plain" label={t('retake')} onPress={dropPhoto} />
          </Stack>
        </Inline>
      )}
      <TextField control={form.control} name="name" kind="name" label={t('name')} onSubmit={form.submit} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ photo: { width: 112, height: 112, borderRadius: radius.card } });
