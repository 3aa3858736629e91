import { NextAppointment } from '../../features/appointments/homeCards.tsx';
import { appointmentsLink, bookLink } from '../../features/appointments/links.ts';
import { contactPublisherLink } from '../../features/chat/links.ts';
import { EpisodeList } from '../../features/episodes/EpisodeList.tsx';
import { EpisodesInProgress } from '../../features/episodes/homeCards.tsx';
import { payLink } from '../../features/payments/links.ts';
import { PendingPayments } from '../../features/payments/PendingPayments.tsx';
import { myReceiptsLink } from '../../features/receipts/links.ts';
import { MySubscriptionCard } from '../../features/subscribers/homeCards.tsx';
import { myContractLink } from '../../features/subscribers/links.ts';
import { NeedsMeCard } from '../../features/subscribers/NeedsMeCard.tsx';
import type { Panel } from '../panel.ts';

export const clientPanel: Panel = {
  lead: NeedsMeCard,
  shortcuts: [bookLink, payLink, myReceiptsLink, contactPublisherLink],
  cards: [PendingPayments, NextAppointment, MySubscriptionCard, EpisodesInProgress],
  tasks: { list: EpisodeList, links: [bookLink, payLink, appointmentsLink, myContractLink] },
};
