import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { THE_STUDIO, type Appointment } from '@studio/domain/appointments/appointment';
import { cancelAppointment, confirmAppointment, getAppointment } from '@studio/domain/appointments/endpoints';
import { STAGE_NAMES } from '@studio/domain/episodes/stages';
import type { ReactElement } from 'react';
import { useNow } from '../../accounts/clock.ts';
import { useMayCall } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import {
  Card,
  Fact,
  IconTile,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Section,
  Stack,
  Text,
} from '../../ui/index.ts';
import { openEpisode } from '../episodes/links.ts';
import { STAGE_ICONS } from '../episodes/stageIcons.ts';
import { LocationButton } from './LocationButton.tsx';
import { NextStep } from './NextStep.tsx';
import { ReasonButton } from './ReasonButton.tsx';
import { Remarks } from './Remarks.tsx';
import { StatusBadges } from './StatusBadges.tsx';
import { useText } from './text.ts';
import { useWhen } from './useWhen.ts';

function Summary({ appointment }: { appointment: Appointment }): ReactElement {
  const t = useText();
  const { day, hours } = useWhen(appointment);
  const { clientName, placeName, photographer, status } = appointment;

  return (
    <Card>
      <StatusBadges appointment={appointment} />
      <Stack gap="none">
        <Text variant="title" role="heading">
          {day}
        </Text>
        <Text color="muted">{hours}</Text>
      </Stack>
      <Fact label={t('client')} value={clientName} />
      <Fact label={t('place')} value={placeName ?? t(THE_STUDIO)} />
      {photographer && <Fact label={t('photographer')} value={photographer.name} />}
      <Remarks appointment={appointment} />
      {status !== 'cancelled' && <LocationButton appointment={appointment} />}
    </Card>
  );
}

function LinkedEpisodes({ episodes }: Pick<Appointment, 'episodes'>): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  return (
    <Section title={t('episodes')}>
      <RowGroup>
        {episodes.map(({ id, title, stage }) => (
          <Row
            key={id}
            title={title}
            subtitle={t(STAGE_NAMES[stage])}
            leading={<IconTile icon={STAGE_ICONS[stage]} />}
            onPress={() => openEpisode(navigation, id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function CancelButton({
  appointment: { id, status, startsAt },
}: {
  appointment: Appointment;
}): ReactElement | null {
  const t = useText();
  const hasBegun = startsAt <= useNow();
  const mayCancel = useMayCall(cancelAppointment);
  const mayCancelLate = useMayCall(confirmAppointment);
  if (!mayCancel || status === 'cancelled' || (hasBegun && !mayCancelLate)) return null;

  return (
    <ReasonButton
      endpoint={cancelAppointment}
      appointmentId={id}
      label={t('cancel')}
      consequence={t('cancelHint')}
    />
  );
}

export function AppointmentScreen({ route }: StaticScreenProps<{ appointmentId: string }>): ReactElement {
  const t = useText();

  return (
    <Screen title={t('appointment')}>
      <QueryView query={useRead(getAppointment, route.params)}>
        {(appointment) => (
          <>
            <Summary appointment={appointment} />
            {appointment.episodes.length > 0 && <LinkedEpisodes episodes={appointment.episodes} />}
            <Stack>
              <NextStep appointment={appointment} />
              <CancelButton appointment={appointment} />
            </Stack>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
