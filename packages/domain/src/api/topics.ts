/** The kinds of data that can change. A change to one makes phones refetch the reads that list it. */
export type Topic =
  | 'appointments'
  | 'attendance'
  | 'campaigns'
  | 'clientMoney'
  | 'clients'
  | 'company'
  | 'conversations'
  | 'designTasks'
  | 'dollarRates'
  | 'episodes'
  | 'expenses'
  | 'hospitality'
  | 'inbox'
  | 'leads'
  | 'messages'
  | 'notes'
  | 'notifications'
  | 'payroll'
  | 'people'
  | 'platformAccounts'
  | 'presence'
  | 'privateNotes'
  | 'programs'
  | 'protocolTasks'
  | 'questionTemplates'
  | 'requests'
  | 'seenMarks'
  | 'targets'
  | 'trash'
  | 'visitors';

export interface LiveEvent {
  topic: Topic;
  /** Such as `{ episodeId }`. A read that names another id under the same key is left alone. */
  about?: Record<string, string>;
}
