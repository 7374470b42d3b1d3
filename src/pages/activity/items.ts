import { openTarget } from '@/entities/activity';
import type { ActivityItem } from '@/shared/api';
import type { IconName } from '@/shared/ui';

const ICONS_BY_KIND: Record<string, IconName> = { missed_call: 'missed-call', 'chat.mention': 'at-sign' };
const ICONS_BY_REF_TYPE: Record<string, IconName> = {
  conversation: 'message-text',
  document: 'file-text',
  meeting: 'calendar',
  task: 'checklist',
  timer: 'clock',
  timesheet: 'clock',
};

export function getItemIcon({ kind, refType }: ActivityItem): IconName {
  return ICONS_BY_KIND[kind] ?? ICONS_BY_REF_TYPE[refType] ?? 'bell';
}

export function openItem({ refType, refId, parameters: { sequence } }: ActivityItem): void {
  openTarget({ refType, refId, sequence: typeof sequence === 'number' ? sequence : undefined });
}
