import { contactPublisherLink } from '../../features/chat/links.ts';
import { EpisodeList } from '../../features/episodes/EpisodeList.tsx';
import { EpisodesInProgress } from '../../features/episodes/homeCards.tsx';
import { payLink } from '../../features/payments/links.ts';
import { PendingPayments } from '../../features/payments/PendingPayments.tsx';
import { myReceiptsLink } from '../../features/receipts/links.ts';
import { MySubscriptionCard } from '../../features/subscribers/homeCards.tsx';
import { myContractLink } from '../../features/subscribers/links.ts';
import { AwaitingReviewCards } from '../../features/videos/AwaitingReviewCards.tsx';
import type { Panel } from '../panel.ts';

export const clientPanel: Panel = {
  lead: MySubscriptionCard,
  shortcuts: [payLink, myContractLink, myReceiptsLink, contactPublisherLink],
  cards: [AwaitingReviewCards, PendingPayments, EpisodesInProgress],
  tasks: { list: EpisodeList, links: [payLink] },
};
