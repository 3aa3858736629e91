import { AuditLogScreen } from './AuditLogScreen.tsx';

export const auditLogScreens = { AuditLog: AuditLogScreen };
