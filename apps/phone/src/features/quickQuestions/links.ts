import ListPlus from 'lucide-react-native/icons/list-plus';
import Question from 'lucide-react-native/icons/message-circle-question-mark';
import type { Link } from '../../navigation/links.ts';

export const openQuestionsLink: Link = {
  label: { en: 'Unanswered questions', ar: 'أسئلة بلا رد' },
  icon: Question,
  open: (navigation) => navigation.navigate('OpenQuestions'),
};

export const questionTemplatesLink: Link = {
  label: { en: 'Quick questions', ar: 'الأسئلة السريعة' },
  icon: ListPlus,
  open: (navigation) => navigation.navigate('QuestionTemplates'),
};
