import { useNavigation } from '@react-navigation/native';
import { getSettings, updateSettings, type CompanySettings } from '@studio/domain/company/endpoints';
import { STAGE_NAMES, STAGES } from '@studio/domain/episodes/stages';
import { weekdayName } from '@studio/domain/time/format';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import {
  ChoiceField,
  FormScreen,
  LoadedForm,
  MultipleChoiceField,
  NumberField,
  TextField,
  useWriteForm,
} from '../../forms/index.ts';
import { useLanguage } from '../../language/language.ts';
import { Section } from '../../ui/index.ts';
import { StaffField } from '../people/StaffField.tsx';
import { settingsLink } from './links.ts';
import { StampField } from './StampField.tsx';
import { useText } from './text.ts';

/** Monday is 1. */
const WEEK_FROM_SATURDAY = [6, 7, 1, 2, 3, 4, 5];

const TIME_ZONES = {
  'Asia/Baghdad': { en: 'Baghdad', ar: 'بغداد' },
  'Asia/Amman': { en: 'Amman', ar: 'عمّان' },
  'Asia/Beirut': { en: 'Beirut', ar: 'بيروت' },
  'Africa/Cairo': { en: 'Cairo', ar: 'القاهرة' },
  'Asia/Dubai': { en: 'Dubai', ar: 'دبي' },
  'Europe/Istanbul': { en: 'Istanbul', ar: 'إسطنبول' },
};

function SettingsForm({
  settings: { name, stamp, director, ...rules },
}: {
  settings: CompanySettings;
}): ReactElement {
  const t = useText();
  const language = useLanguage();
  const navigation = useNavigation();
  const form = useWriteForm(updateSettings, {
    defaults: { ...rules, name: name ?? '', stampId: stamp?.id ?? null, directorId: director?.id ?? null },
    onSaved: navigation.goBack,
  });
  const { control } = form;

  const zones = Object.entries(TIME_ZONES).map(([value, city]) => ({ value, label: t(city) }));
  const weekdays = WEEK_FROM_SATURDAY.map((value) => ({ value, label: weekdayName(value, language) }));

  return (
    <FormScreen title={t(settingsLink.label)} form={form}>
      <TextField control={control} name="name" kind="name" label={t('companyName')} />
      <StampField
        saved={stamp}
        onChange={(stampId) => form.setValue('stampId', stampId, { shouldDirty: true })}
      />
      <StaffField
        control={control}
        name="directorId"
        role="management"
        initial={director}
        label={t('director')}
        hint={t('directorHint')}
      />
      <ChoiceField control={control} name="timeZone" label={t('timeZone')} choices={zones} />
      <MultipleChoiceField
        control={control}
        name="weekdaysOff"
        label={t('daysOff')}
        hint={t('daysOffHint')}
        choices={weekdays}
      />
      <Section title={t('stageDays')}>
        {STAGES.map((stage) => (
          <NumberField
            key={stage}
            control={control}
            name={`stageDays.${stage}`}
            label={t(STAGE_NAMES[stage])}
          />
        ))}
      </Section>
    </FormScreen>
  );
}

export function SettingsScreen(): ReactElement {
  const t = useText();

  return (
    <LoadedForm title={t(settingsLink.label)} query={useRead(getSettings, {})}>
      {(settings) => <SettingsForm settings={settings} />}
    </LoadedForm>
  );
}
