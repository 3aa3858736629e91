import { useNavigation } from '@react-navigation/native';
import { getSetUp, type SetUpStep } from '@studio/domain/setUp/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import type { Link } from '../../navigation/links.ts';
import { IconTile, Row, RowGroup, Section } from '../../ui/index.ts';
import { bookingSettingsLink } from '../appointments/links.ts';
import { settingsLink } from '../company/links.ts';
import { dollarRatesLink } from '../dollarRates/links.ts';
import { salariesLink } from '../payroll/links.ts';
import { peopleLink } from '../people/links.ts';
import { zonesLink } from '../zones/links.ts';
import { useText } from './text.ts';

const LINKS: Record<SetUpStep, Link> = {
  company: settingsLink,
  zone: zonesLink,
  dollarRates: dollarRatesLink,
  staff: peopleLink,
  salaries: salariesLink,
  studioPlace: bookingSettingsLink,
};

/** It shows nothing once the company is set up. */
export function SetUpChecklist(): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const missing = useRead(getSetUp, {}).data?.missing ?? [];
  if (missing.length === 0) return null;

  return (
    <Section title={t('title')}>
      <RowGroup>
        {missing.map((step) => (
          <Row
            key={step}
            title={t(step)}
            subtitle={t(`${step}Hint`)}
            leading={<IconTile icon={LINKS[step].icon} tone="warning" />}
            onPress={() => LINKS[step].open(navigation)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
