import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { getAttendanceMonth, type AttendanceTotals } from '@studio/domain/attendance/endpoints';
import { setEmployment, type PersonMonth } from '@studio/domain/employment/endpoints';
import { yearOf } from '@studio/domain/time/spans';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import {
  Card,
  EmptyState,
  IconTile,
  Inline,
  MonthStepper,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Stack,
} from '../../ui/index.ts';
import { useMayActOn } from '../employment/useMayActOn.ts';
import { WhoseMonth, type MonthParams } from '../employment/WhoseMonth.tsx';
import { LeaveBalanceCard } from '../requests/LeaveBalanceCard.tsx';
import { CountTile } from './CountTile.tsx';
import { STATUS_TONES } from './DayBadge.tsx';
import { DayRow } from './DayRow.tsx';
import { attendanceLink, myAttendanceLink } from './links.ts';
import { useText } from './text.ts';

function Totals({ totals }: { totals: AttendanceTotals }): ReactElement {
  const t = useText();

  function tileOf(status: Exclude<keyof AttendanceTotals, 'overtimeMinutes'>): ReactElement {
    return <CountTile label={t(status)} count={totals[status]} tone={STATUS_TONES[status]} />;
  }

  return (
    <Card>
      <Stack gap="sm">
        <Inline align="stretch">
          {tileOf('present')}
          {tileOf('late')}
          {tileOf('missing')}
        </Inline>
        <Inline align="stretch">
          {tileOf('absent')}
          {tileOf('leave')}
          <CountTile label={t('overtimeMinutes')} count={totals.overtimeMinutes} tone="success" />
        </Inline>
      </Stack>
    </Card>
  );
}

function AttendanceMonth({ userId, month: firstMonth }: PersonMonth): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const isMine = useAccount().id === userId;
  const maySetEmployment = useMayActOn(userId, setEmployment);
  const [month, setMonth] = useState(firstMonth);
  const attendance = useRead(getAttendanceMonth, { userId, month });

  return (
    <Screen title={isMine ? t(myAttendanceLink.label) : (attendance.data?.name ?? t(attendanceLink.label))}>
      <MonthStepper month={month} onChange={setMonth} />
      <QueryView query={attendance}>
        {({ name, totals, days }) => (
          <>
            <Totals totals={totals} />
            <LeaveBalanceCard userId={userId} year={yearOf(month)} />
            {maySetEmployment && (
              <RowGroup>
                <Row
                  title={t('employment')}
                  leading={<IconTile icon={UserRoundCog} size={36} />}
                  onPress={() => navigation.navigate('Employment', { id: userId, name })}
                />
              </RowGroup>
            )}
            {days.length === 0 && <EmptyState icon={attendanceLink.icon} title={t('noDays')} />}
            <RowGroup>
              {days.map((entry) => (
                <DayRow key={entry.id} entry={entry} shows="day" />
              ))}
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function AttendanceMonthScreen({ route }: StaticScreenProps<MonthParams>): ReactElement {
  const t = useText();

  return (
    <WhoseMonth title={t(attendanceLink.label)} params={route.params}>
      {(personMonth) => <AttendanceMonth {...personMonth} />}
    </WhoseMonth>
  );
}
