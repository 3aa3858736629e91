export { ChoiceField, MultipleChoiceField } from './ChoiceField.tsx';
export { DateTimeField, DayField } from './dateFields.tsx';
export { Field } from './Field.tsx';
export { FormScreen, FormSheet, SubmitButton } from './FormScreen.tsx';
export { LoadedForm } from './LoadedForm.tsx';
export { MoneyField, NumberField } from './numberFields.tsx';
export { PickerField } from './PickerField.tsx';
export { TextField } from './TextField.tsx';
export { useNewId, useSavingForm, useWriteForm } from './useWriteForm.ts';
