import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  AlertText,
  Icon,
  Inline,
  radius,
  space,
  Stack,
  Text,
  Touchable,
  useColors,
  useCommonText,
} from '../ui/index.ts';
import { TOUCH_TARGET } from '../ui/theme.ts';

export interface Labelling {
  label: string;
  hint?: string;
  optional?: boolean;
}

/** What every field of a form is given. */
export interface FieldProps<Values extends FieldValues> extends Labelling {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A label above, and the error or the hint below. */
export function Field({
  label,
  hint,
  optional,
  error,
  children,
}: Labelling & { error?: string; children: ReactNode }): ReactElement {
  const t = useCommonText();

  return (
    <Stack gap="xs">
      <Inline>
        <Stack grow>
          <Text variant="secondary" weight="medium">
            {label}
          </Text>
        </Stack>
        {optional && (
          <Text variant="caption" color="muted">
            {t('optional')}
          </Text>
        )}
      </Inline>
      {children}
      {error ? <AlertText>{error}</AlertText> : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export function FieldBox({ hasError, children }: { hasError: boolean; children: ReactNode }): ReactElement {
  const colors = useColors();

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: hasError ? colors.danger : colors.outline },
      ]}
    >
      {children}
    </View>
  );
}

interface PickedFieldProps extends Labelling {
  shown: string | undefined;
  icon: LucideIcon;
  error?: string;
  onPress(): void;
}

/** A field whose value is picked and never typed. */
export function PickedField({ shown, icon, onPress, ...field }: PickedFieldProps): ReactElement {
  const t = useCommonText();

  function press(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...field}>
      <FieldBox hasError={Boolean(field.error)}>
        <Touchable aria-label={field.label} aria-valuetext={shown} onPress={press} style={styles.picked}>
          <Text color={shown ? 'text' : 'muted'} lines={2}>
            {shown ?? t('choose')}
          </Text>
          <Icon icon={icon} color="muted" size={20} />
        </Touchable>
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.control },
  picked: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md,
  },
});
