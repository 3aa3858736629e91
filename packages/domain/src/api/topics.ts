/** The kinds of data that can change. A change to one makes phones refetch the reads that list it. */
export type Topic =
  | 'clientMoney'
  | 'clients'
  | 'company'
  | 'conversations'
  | 'dollarRates'
  | 'episodes'
  | 'inbox'
  | 'leads'
  | 'messages'
  | 'notes'
  | 'notifications'
  | 'people'
  | 'platformAccounts'
  | 'presence'
  | 'questionTemplates'
  | 'seenMarks'
  | 'trash';

export interface LiveEvent {
  topic: Topic;
  /** Such as `{ episodeId }`. A read that names another id under the same key is left alone. */
  about?: Record<string, string>;
}
