import type { ReactElement } from 'react';
import { LinkMenu } from '../../navigation/LinkMenu.tsx';
import { Screen, useCommonText } from '../../ui/index.ts';
import { clientJourneysLink, reportLinks, reportsLink } from './links.ts';

/** Management's menu. Every other role's panel lists its own few reports. */
export function ReportsScreen(): ReactElement {
  const t = useCommonText();

  return (
    <Screen title={t(reportsLink.label)}>
      <LinkMenu links={Object.values(reportLinks)} />
      <LinkMenu links={[clientJourneysLink]} />
    </Screen>
  );
}
