import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApiError, isRefusal, Unreachable } from '../api/http.ts';
import { AlertText } from './AlertText.tsx';
import { Button } from './Button.tsx';
import { Card } from './Card.tsx';
import { useCommonText } from './commonText.ts';
import { IconTile } from './Icon.tsx';
import { Inline, Stack } from './layout.tsx';
import { Text } from './Text.tsx';
import { radius, space, useColors } from './theme.ts';

export function useErrorMessage(): (error: unknown) => string {
  const t = useCommonText();

  return (error) => {
    if (error instanceof ApiError && error.message) return error.message;
    return t(error instanceof Unreachable ? 'unreachable' : 'unexpected');
  };
}

/** Why a write failed, to show beside its button. Shows nothing while there is no error. */
export function ErrorText({ error }: { error: unknown }): ReactElement | null {
  const messageOf = useErrorMessage();
  if (!error) return null;

  return <AlertText>{messageOf(error)}</AlertText>;
}

interface EmptyStateProps {
  icon?: LucideIcon;
  /** "Nothing yet" unless it is given. */
  title?: string;
  /** What will appear here, or what to do next. */
  hint?: string;
  action?: ReactNode;
}

export function EmptyState({ icon = Inbox, title, hint, action }: EmptyStateProps): ReactElement {
  const t = useCommonText();

  return (
    <View style={styles.empty}>
      <IconTile icon={icon} tone="muted" size={56} />
      <Stack gap="xs">
        <Text weight="semibold" centered>
          {title ?? t('nothingYet')}
        </Text>
        {hint ? (
          <Text variant="secondary" color="muted" centered>
            {hint}
          </Text>
        ) : null}
      </Stack>
      {action}
    </View>
  );
}

export function FailedState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const t = useCommonText();
  const messageOf = useErrorMessage();

  return (
    <EmptyState
      icon={CircleAlert}
      title={messageOf(error)}
      action={!isRefusal(error) && <Button look="secondary" label={t('retry')} onPress={onRetry} />}
    />
  );
}

/** Keeps the place of a part whose failure another part has already explained. */
export function NotLoaded(): ReactElement {
  const t = useCommonText();

  return (
    <Card tone="muted">
      <Text variant="secondary" color="muted" centered>
        {t('notLoaded')}
      </Text>
    </Card>
  );
}

export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  const t = useCommonText();
  const fill = { backgroundColor: useColors().fill, borderRadius: radius.thumbnail };

  return (
    <View accessible aria-busy aria-label={t('loading')}>
      <Card>
        {Array.from({ length: rows }, (_row, index) => (
          <Inline key={index} gap="md">
            <View style={[fill, { width: 48, height: 48 }]} />
            <Stack gap="sm" grow>
              <View style={[fill, { width: '70%', height: 14 }]} />
              <View style={[fill, { width: '45%', height: 12 }]} />
            </Stack>
          </Inline>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.md, padding: space.xl },
});
