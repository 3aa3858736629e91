import { useNavigation } from '@react-navigation/native';
import { getLead } from '@studio/domain/salesInbox/endpoints';
import Contact from 'lucide-react-native/icons/contact';
import Phone from 'lucide-react-native/icons/phone';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useRead } from '../../api/queries.ts';
import { Chip, ChipStrip, space, Text, useColors, useIsTextLarge } from '../../ui/index.ts';
import { LeadBadges } from './LeadBadges.tsx';
import { followUpsLink } from './links.ts';
import { ReminderSheet } from './ReminderSheet.tsx';
import { useText } from './text.ts';

/** Sits above a sales thread: where the lead stands, what can be done about it, and where a reply goes. */
export function LeadStrip({ leadId }: { leadId: string }): ReactElement | null {
  const t = useText();
  const colors = useColors();
  const navigation = useNavigation();
  // Large text needs the room for the messages, and the lead's details show the badges too.
  const hasRoomForBadges = !useIsTextLarge();
  const [isSettingReminder, setIsSettingReminder] = useState(false);
  const { data: lead } = useRead(getLead, { leadId });
  if (!lead) return null;

  return (
    <View style={[styles.strip, { borderColor: colors.hairline }]}>
      {hasRoomForBadges && <LeadBadges lead={lead} />}
      <ChipStrip>
        {lead.phone ? (
          <Chip icon={Phone} label={t('call')} onPress={() => void Linking.openURL(`tel:${lead.phone}`)} />
        ) : null}
        <Chip icon={followUpsLink.icon} label={t('remindMe')} onPress={() => setIsSettingReminder(true)} />
        <Chip icon={Contact} label={t('details')} onPress={() => navigation.navigate('Lead', { leadId })} />
        {!lead.clientId && (
          <Chip
            icon={UserCheck}
            label={t('makeClient')}
            onPress={() => navigation.navigate('MakeClient', { lead })}
          />
        )}
      </ChipStrip>
      {lead.replyRoute === 'email' && (
        <Text variant="caption" color="muted" room="tight" lines={1}>
          {t('repliesGoTo', { address: lead.email ?? '' })}
        </Text>
      )}
      {lead.replyRoute === 'none' && (
        <Text variant="caption" color="warning" room="tight">
          {t('repliesGoNowhere')}
        </Text>
      )}
      {isSettingReminder && <ReminderSheet lead={lead} onClose={() => setIsSettingReminder(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
