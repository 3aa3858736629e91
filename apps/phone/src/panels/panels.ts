import type { Role } from '@studio/domain/people/roles';
import type { Panel } from './panel.ts';
import { accountsPanel } from './roles/accounts.ts';
import { clientPanel } from './roles/client.ts';
import { designerPanel } from './roles/designer.ts';
import { editorPanel } from './roles/editor.ts';
import { guardPanel } from './roles/guard.ts';
import { hrPanel } from './roles/hr.ts';
import { managementPanel } from './roles/management.ts';
import { marketingPanel } from './roles/marketing.ts';
import { operationsPanel } from './roles/operations.ts';
import { photographerPanel } from './roles/photographer.ts';
import { prPanel } from './roles/pr.ts';
import { preparerPanel } from './roles/preparer.ts';
import { publisherPanel } from './roles/publisher.ts';
import { salesPanel } from './roles/sales.ts';

export const PANELS: Record<Role, Panel> = {
  accounts: accountsPanel,
  client: clientPanel,
  designer: designerPanel,
  editor: editorPanel,
  guard: guardPanel,
  hr: hrPanel,
  management: managementPanel,
  marketing: marketingPanel,
  operations: operationsPanel,
  photographer: photographerPanel,
  pr: prPanel,
  preparer: preparerPanel,
  publisher: publisherPanel,
  sales: salesPanel,
};
