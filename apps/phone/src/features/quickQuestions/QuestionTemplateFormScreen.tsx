import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { STAGE_NAMES, STAGES } from '@studio/domain/episodes/stages';
import { ROLE_NAMES } from '@studio/domain/people/roles';
import {
  QUESTION_DEPARTMENTS,
  removeQuestionTemplate,
  saveQuestionTemplate,
  type QuestionTemplate,
} from '@studio/domain/quickQuestions/endpoints';
import type { ReactElement } from 'react';
import { ChoiceField, FormScreen, TextField, useNewId, useWriteForm } from '../../forms/index.ts';
import { WriteButton } from '../../ui/index.ts';
import { useText } from './text.ts';

/** Edits the question that it is given, or else adds one. */
export function QuestionTemplateFormScreen({
  route,
}: StaticScreenProps<{ template?: QuestionTemplate }>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { template } = route.params;
  const blank = { id: useNewId(), textEn: '', textAr: '' };

  const form = useWriteForm(saveQuestionTemplate, {
    defaults: template ?? blank,
    onSaved: navigation.goBack,
  });
  const { control } = form;

  return (
    <FormScreen title={t(template ? 'template' : 'newTemplate')} form={form}>
      <TextField control={control} name="textAr" label={t('inArabic')} />
      <TextField control={control} name="textEn" label={t('inEnglish')} />
      <ChoiceField
        control={control}
        name="stage"
        label={t('stage')}
        choices={STAGES.map((stage) => ({ value: stage, label: t(STAGE_NAMES[stage]) }))}
      />
      <ChoiceField
        control={control}
        name="department"
        label={t('department')}
        choices={QUESTION_DEPARTMENTS.map((role) => ({ value: role, label: t(ROLE_NAMES[role]) }))}
      />
      {template && (
        <WriteButton
          look="danger"
          label={t('remove')}
          endpoint={removeQuestionTemplate}
          input={{ id: template.id }}
          question={{ title: t('removeQuestion') }}
          onDone={navigation.goBack}
        />
      )}
    </FormScreen>
  );
}
