import { AskQuestionScreen } from './AskQuestionScreen.tsx';
import { OpenQuestionsScreen } from './OpenQuestionsScreen.tsx';
import { QuestionTemplateFormScreen } from './QuestionTemplateFormScreen.tsx';
import { QuestionTemplatesScreen } from './QuestionTemplatesScreen.tsx';

export const quickQuestionScreens = {
  AskQuestion: AskQuestionScreen,
  OpenQuestions: OpenQuestionsScreen,
  QuestionTemplates: QuestionTemplatesScreen,
  QuestionTemplateForm: QuestionTemplateFormScreen,
};
