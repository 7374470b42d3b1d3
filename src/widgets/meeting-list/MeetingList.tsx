export function MeetingList(): null {
  return null;
}
