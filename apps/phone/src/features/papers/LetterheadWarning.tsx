import { getSettings } from '@studio/domain/company/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { WarningCard } from '../../ui/index.ts';
import { useText } from './text.ts';

/** Says, before anybody signs, that the document would be refused. Shows nothing once the company is set up. */
export function LetterheadWarning(): ReactElement | null {
  const t = useText();
  const company = useRead(getSettings, {}).data;
  if (!company || (company.name && company.stamp)) return null;

  return <WarningCard>{t('noLetterhead')}</WarningCard>;
}
