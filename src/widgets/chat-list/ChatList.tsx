export function ChatList(): null {
  return null;
}
