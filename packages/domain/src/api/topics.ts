/** The kinds of data that can change. A change to one makes phones refetch the reads that list it. */
export type Topic =
  | 'clientMoney'
  | 'clients'
  | 'company'
  | 'dollarRates'
  | 'episodes'
  | 'notes'
  | 'notifications'
  | 'people'
  | 'platformAccounts'
  | 'trash';

export interface LiveEvent {
  topic: Topic;
  /** Such as `{ episodeId }`. A read that names another id under the same key is left alone. */
  about?: Record<string, string>;
}
