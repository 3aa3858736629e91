import type { AppointmentNoticeKind } from '../appointments/appointment.ts';
import type { AttendanceNoticeKind } from '../attendance/endpoints.ts';
import type { MoneyNoticeKind } from '../contracts/contract.ts';
import type { DesignNoticeKind } from '../designTasks/designTask.ts';
import type { EpisodeNoticeKind } from '../episodes/episode.ts';
import type { PayNoticeKind } from '../payroll/payslip.ts';
import type { ProtocolNoticeKind } from '../protocolTasks/endpoints.ts';
import type { RequestNoticeKind } from '../requests/request.ts';
import type { SalesNoticeKind } from '../salesInbox/lead.ts';
import type { VideoNoticeKind } from '../videos/video.ts';

export type ChatNoticeKind = 'message' | 'quick_question' | 'question_answered' | SalesNoticeKind;
export type NoteNoticeKind = 'note_reminder';
export type VisitorNoticeKind = 'visitor';

/** The server can send only these, and the phone does not compile until each one opens a screen. */
export type NoticeKind =
  | AppointmentNoticeKind
  | AttendanceNoticeKind
  | ChatNoticeKind
  | DesignNoticeKind
  | EpisodeNoticeKind
  | MoneyNoticeKind
  | NoteNoticeKind
  | PayNoticeKind
  | ProtocolNoticeKind
  | RequestNoticeKind
  | VideoNoticeKind
  | VisitorNoticeKind;
