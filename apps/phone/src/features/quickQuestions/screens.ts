import { AskQuestionScreen } from './AskQuestionScreen.tsx';
import { OpenQuestionsScreen } from './OpenQuestionsScreen.tsx';
import { TemplateFormScreen } from './TemplateFormScreen.tsx';
import { TemplatesScreen } from './TemplatesScreen.tsx';

export const quickQuestionScreens = {
  AskQuestion: AskQuestionScreen,
  OpenQuestions: OpenQuestionsScreen,
  QuestionTemplates: TemplatesScreen,
  QuestionTemplateForm: TemplateFormScreen,
};
