export { AddMembersScreen } from './AddMembersScreen';
export { GroupDetailsScreen } from './GroupDetailsScreen';
export { RenameGroupScreen } from './RenameGroupScreen';
