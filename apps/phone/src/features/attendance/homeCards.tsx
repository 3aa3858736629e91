import { useNavigation } from '@react-navigation/native';
import {
  getAttendanceToday,
  listDaysToSettle,
  type AttendanceTotals,
} from '@studio/domain/attendance/endpoints';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useAccount } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import {
  Badge,
  Card,
  IconTile,
  Inline,
  LeadFigure,
  QueryView,
  Row,
  RowGroup,
  Section,
} from '../../ui/index.ts';
import { CountTile } from './CountTile.tsx';
import { STATUS_TONES } from './DayBadge.tsx';
import { DayRow } from './DayRow.tsx';
import { overtimeLink, settleLink } from './links.ts';
import { useText } from './text.ts';

const MISSING_DAYS_SHOWN = 3;
const COUNTED = ['present', 'late', 'missing', 'leave'] as const;
const WAITING = [
  { matter: 'missing', title: 'missingDays', icon: UserX },
  { matter: 'overtime', title: 'offeredOvertime', icon: overtimeLink.icon },
] as const;

function Headcount({ totals }: { totals: AttendanceTotals }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const here = totals.present + totals.late;
  const expected = here + totals.missing + totals.absent;

  return (
    <Card>
      <LeadFigure label={t('today')} value={expected > 0 ? t('outOf', { here, expected }) : t('off')} />
      <Inline align="stretch">
        {COUNTED.map((status) => (
          <CountTile
            key={status}
            label={t(status)}
            count={totals[status]}
            tone={STATUS_TONES[status]}
            onPress={() => navigation.navigate('Attendance', { status })}
          />
        ))}
      </Inline>
    </Card>
  );
}

export function AttendanceTodayCard(): ReactElement {
  return (
    <QueryView query={useRead(getAttendanceToday, {})}>
      {({ totals }) => <Headcount totals={totals} />}
    </QueryView>
  );
}

/** Leaves out this person's own, which someone else must settle. */
function OldestMissingDays(): ReactElement | null {
  const { id: myId } = useAccount();
  const missing = useRead(listDaysToSettle, { matter: 'missing' }).data?.items ?? [];
  const shown = missing.filter((entry) => entry.userId !== myId).slice(0, MISSING_DAYS_SHOWN);
  if (shown.length === 0) return null;

  return (
    <RowGroup>
      {shown.map((entry) => (
        <DayRow key={entry.id} entry={entry} shows="both" />
      ))}
    </RowGroup>
  );
}

export function ToSettleCard(): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const counts = useRead(getAttendanceToday, {}).data?.toSettle;
  if (!counts) return null;

  return (
    <Section title={t(settleLink.label)}>
      <RowGroup>
        {WAITING.map(({ matter, title, icon }) => (
          <Row
            key={matter}
            title={t(title)}
            leading={<IconTile icon={icon} size={36} />}
            trailing={
              <Badge label={String(counts[matter])} tone={counts[matter] > 0 ? 'warning' : 'muted'} />
            }
            onPress={() => navigation.navigate('Settle', { matter })}
          />
        ))}
      </RowGroup>
      {counts.missing > 0 && <OldestMissingDays />}
    </Section>
  );
}
