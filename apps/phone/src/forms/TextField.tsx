import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { defineText } from '../language/defineText.ts';
import { IconButton } from '../ui/index.ts';
import { Input } from '../ui/Input.tsx';
import { Field, FieldBox, type FieldProps } from './Field.tsx';

const useText = defineText({
  show: { en: 'Show the password', ar: 'إظهار كلمة المرور' },
  hide: { en: 'Hide the password', ar: 'إخفاء كلمة المرور' },
});

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, style: { writingDirection: 'ltr' } } as const;

/** Each kind brings the keyboard and the autofill that suit it. */
const KINDS = {
  line: {},
  paragraph: { multiline: true, style: { minHeight: 104, textAlignVertical: 'top' } },
  name: { autoCapitalize: 'words', autoCorrect: false },
  username: { ...VERBATIM, autoComplete: 'username' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  phone: { ...VERBATIM, inputMode: 'tel' },
  email: { ...VERBATIM, inputMode: 'email' },
  link: { ...VERBATIM, inputMode: 'url' },
  verbatim: VERBATIM,
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  kind?: keyof typeof KINDS;
  /** For a value that is null, and not empty text, when nothing is typed. */
  nullable?: boolean;
  onSubmit?(): void;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  kind = 'line',
  nullable,
  onSubmit,
  ...labelling
}: TextFieldProps<Values>): ReactElement {
  const t = useText();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';

  return (
    <Field {...labelling} error={fieldState.error?.message}>
      <FieldBox hasError={fieldState.invalid}>
        <Input
          {...KINDS[kind]}
          ref={ref}
          aria-label={labelling.label}
          value={value ?? ''}
          secureTextEntry={isPassword && !isRevealed}
          onChangeText={(text) => onChange(nullable && !text.trim() ? null : text)}
          onBlur={onBlur}
          onSubmitEditing={onSubmit}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hide' : 'show')}
            color="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </FieldBox>
    </Field>
  );
}
