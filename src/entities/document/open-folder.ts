import { StackActions } from '@react-navigation/native';
import { navigationRef } from '@/shared/navigation';

/** Returns to the folder if it is already in the stack, so that Back never repeats a folder. */
export function openFolder(folderId: string, folderName?: string): void {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const index = routes.findIndex(
    ({ name, params }) => name === 'Folder' && params && 'folderId' in params && params.folderId === folderId,
  );
  if (index === -1) {
    navigationRef.dispatch(StackActions.push('Folder', { folderId, folderName }));
  } else if (index < routes.length - 1) {
    navigationRef.dispatch(StackActions.pop(routes.length - 1 - index));
  }
}
