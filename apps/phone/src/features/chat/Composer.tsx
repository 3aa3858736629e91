import { MAX_MESSAGE_LENGTH } from '@studio/domain/chat/messageEndpoints';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Picture from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Send from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecordedVoice } from '../../device/audio.ts';
import { useDevice } from '../../device/device.ts';
import { PermissionNotice } from '../../permissions/PermissionNotice.tsx';
import { usePermission } from '../../permissions/usePermission.ts';
import { ErrorText, IconButton, Inline, radius, space, useColors } from '../../ui/index.ts';
import { Input } from '../../ui/Input.tsx';
import { useCamera } from '../attachments/useCamera.ts';
import { VoiceRecorder } from '../attachments/VoiceRecorder.tsx';
import { useText } from './text.ts';
import { useDraft, useQueueMessage } from './unsent/hooks.ts';

const MAX_PHOTOS_AT_ONCE = 10;

export function Composer({ conversationId }: { conversationId: string }): ReactElement {
  const t = useText();
  const colors = useColors();
  const { photos } = useDevice();
  const camera = useCamera();
  const microphone = usePermission('microphone');
  const queue = useQueueMessage(conversationId);
  const [draft, setDraft] = useDraft(conversationId);
  const [isRecording, setIsRecording] = useState(false);
  const attach = useMutation({ mutationFn: (addAttachment: () => Promise<void>) => addAttachment() });
  const body = draft.trim();

  function sendText(): void {
    setDraft('');
    void queue({ type: 'text', body });
  }

  async function choosePhotos(): Promise<void> {
    for (const file of await photos.pick(MAX_PHOTOS_AT_ONCE)) await queue({ type: 'image', file });
  }

  async function takePhoto(): Promise<void> {
    const file = await camera.takePhoto();
    if (file) await queue({ type: 'image', file });
  }

  function sendVoice({ file, seconds }: RecordedVoice): void {
    setIsRecording(false);
    attach.mutate(() => queue({ type: 'voice', file, voiceSeconds: seconds }));
  }

  if (isRecording) {
    return (
      <VoiceRecorder finishLabel={t('send')} onRecorded={sendVoice} onCancel={() => setIsRecording(false)} />
    );
  }

  return (
    <>
      <ErrorText error={attach.error} />
      {!body && <PermissionNotice permission={camera.permission} />}
      {!body && <PermissionNotice permission={microphone} />}
      <Inline gap="xs" align="flex-end">
        <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.hairline }]}>
          <Input
            multiline
            aria-label={t('message')}
            placeholder={t('message')}
            maxLength={MAX_MESSAGE_LENGTH}
            value={draft}
            onChangeText={setDraft}
            style={styles.input}
          />
          {!body && (
            <>
              <IconButton
                icon={Picture}
                color="muted"
                label={t('choosePhotos')}
                onPress={() => attach.mutate(choosePhotos)}
              />
              <IconButton
                icon={Camera}
                color="muted"
                label={t('takePhoto')}
                disabled={camera.permission.isBlocked}
                onPress={() => attach.mutate(takePhoto)}
              />
            </>
          )}
        </View>
        {body ? (
          <View style={[styles.action, { backgroundColor: colors.accent }]}>
            <IconButton icon={Send} directional color="onAccent" label={t('send')} onPress={sendText} />
          </View>
        ) : (
          <View style={[styles.action, { backgroundColor: colors.accentTint }]}>
            <IconButton
              icon={Mic}
              color="accent"
              label={t('record')}
              disabled={microphone.isBlocked}
              onPress={() => void microphone.request().then(setIsRecording)}
            />
          </View>
        )}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  input: { maxHeight: 144, paddingHorizontal: space.lg, borderRadius: radius.sheet },
  action: { borderRadius: radius.round },
});
