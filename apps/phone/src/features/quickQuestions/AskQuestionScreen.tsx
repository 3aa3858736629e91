import type { StaticScreenProps } from '@react-navigation/native';
import type { Stage } from '@studio/domain/episodes/stages';
import { ROLE_NAMES } from '@studio/domain/people/roles';
import { askQuestion } from '@studio/domain/quickQuestions/endpoints';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field, FormScreen, TextField, useNewId, useWriteForm } from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { Icon, QueryView, Row, RowGroup, Touchable } from '../../ui/index.ts';
import { useText } from './text.ts';
import { useQuestionsOf } from './useQuestionsOf.ts';

export function AskQuestionScreen({
  route,
}: StaticScreenProps<{ episodeId: string; stage: Stage }>): ReactElement {
  const t = useText();
  const stack = useStack();
  const { episodeId, stage } = route.params;
  const questions = useQuestionsOf(stage);

  const form = useWriteForm(askQuestion, {
    defaults: { id: useNewId(), episodeId, details: '' },
    onSaved: ({ clientChatId }) => stack.replace('Chat', { conversationId: clientChatId }),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'templateId' });

  return (
    <FormScreen title={t('template')} form={form} submitLabel={t('send')}>
      <Field label={t('yourQuestion')} error={fieldState.error?.message}>
        <QueryView query={questions}>
          {({ items }) => (
            <RowGroup>
              {items.map(({ id, textEn, textAr, department }) => (
                <Touchable
                  key={id}
                  role="radio"
                  aria-checked={id === field.value}
                  onPress={() => field.onChange(id)}
                >
                  <Row
                    showsAll
                    title={t({ en: textEn, ar: textAr })}
                    subtitle={t('goesTo', { department: t(ROLE_NAMES[department]) })}
                    leading={
                      id === field.value ? (
                        <Icon icon={CircleCheck} color="accent" />
                      ) : (
                        <Icon icon={Circle} color="outline" />
                      )
                    }
                  />
                </Touchable>
              ))}
            </RowGroup>
          )}
        </QueryView>
      </Field>
      <TextField control={form.control} name="details" kind="paragraph" optional label={t('details')} />
    </FormScreen>
  );
}
