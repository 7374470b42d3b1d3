export { MessageResultRow } from './MessageResultRow';
export { messageResultsModule, useMessageSearch, useSharedMessages, useStarredMessages } from './queries';
export type { SharedCategory } from './queries';
