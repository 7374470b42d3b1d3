import {
  createTimeEntry,
  deleteTimeConflict,
  deleteTimeEntry,
  resolveTimeConflict,
  updateTimeEntry,
  type TimeEntryInput,
} from '@/shared/api';
import type { Routes } from '@/shared/navigation';

/** `clientId` makes a new entry idempotent: pass the same one to each retry. */
export async function saveTime(
  { entry, conflict }: Routes['TimeEntry'],
  body: TimeEntryInput,
  clientId: string,
): Promise<void> {
  if (entry) {
    await updateTimeEntry({ path: { entry_id: entry.id }, body });
  } else if (conflict) {
    await resolveTimeConflict({ path: { conflict_id: conflict.id }, body });
  } else {
    await createTimeEntry({ body: { ...body, clientId } });
  }
}

export async function deleteTime({ entry, conflict }: Routes['TimeEntry']): Promise<void> {
  if (entry) {
    await deleteTimeEntry({ path: { entry_id: entry.id } });
  } else if (conflict) {
    await deleteTimeConflict({ path: { conflict_id: conflict.id } });
  }
}
