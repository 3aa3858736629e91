/** The kinds of data that can change. A change to one makes phones refetch the reads that list it. */
export type Topic =
  | 'appointments'
  | 'clientMoney'
  | 'clients'
  | 'company'
  | 'conversations'
  | 'designTasks'
  | 'dollarRates'
  | 'episodes'
  | 'hospitality'
  | 'inbox'
  | 'leads'
  | 'messages'
  | 'notes'
  | 'notifications'
  | 'people'
  | 'platformAccounts'
  | 'presence'
  | 'privateNotes'
  | 'questionTemplates'
  | 'seenMarks'
  | 'targets'
  | 'trash'
  | 'visitors';

export interface LiveEvent {
  topic: Topic;
  /** Such as `{ episodeId }`. A read that names another id under the same key is left alone. */
  about?: Record<string, string>;
}
