/** Names such as عبد الله and Abu Bakr are two words. */
const FIRST_NAME = /^((عبد|[أا]بو|[أا]م|abd|abdul|abu|umm) )?\S+/i;

export function getFirstName(displayName: string): string {
  return FIRST_NAME.exec(displayName)?.[0] ?? displayName;
}
