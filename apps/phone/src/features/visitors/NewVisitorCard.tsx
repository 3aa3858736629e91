import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PermissionNotice } from '../../permissions/PermissionNotice.tsx';
import { usePermission } from '../../permissions/usePermission.ts';
import { Button, ErrorText, Icon, radius, space, Stack, Text, Touchable, useColors } from '../../ui/index.ts';
import { NewVisitorSheet } from './NewVisitorSheet.tsx';
import { useText } from './text.ts';

/** One large button that goes straight to the camera, and then asks for the name. */
export function NewVisitorCard(): ReactElement {
  const t = useText();
  const colors = useColors();
  const permission = usePermission('camera');
  const [isLogging, setIsLogging] = useState(false);
  const ink = permission.isBlocked ? 'muted' : 'onAccent';

  const capture = useMutation({ mutationFn: async () => setIsLogging(await permission.request()) });

  return (
    <Stack gap="sm">
      <Touchable
        aria-label={t('newVisitor')}
        disabled={permission.isBlocked || capture.isPending}
        onPress={() => capture.mutate()}
        style={[styles.button, { backgroundColor: permission.isBlocked ? colors.fill : colors.accent }]}
      >
        <Icon icon={Camera} color={ink} size={48} />
        <Text variant="title" color={ink} centered>
          {t('newVisitor')}
        </Text>
        <Text variant="secondary" color={ink} centered>
          {t('newVisitorHint')}
        </Text>
      </Touchable>
      <ErrorText error={capture.error} />
      <PermissionNotice permission={permission} />
      {permission.isDenied && <Button label={t('withoutPhoto')} onPress={() => setIsLogging(true)} />}
      {isLogging && (
        <NewVisitorSheet isCameraDenied={permission.isDenied} onClose={() => setIsLogging(false)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', padding: space.xl, borderRadius: radius.card },
});
