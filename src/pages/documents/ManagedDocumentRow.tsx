import type { ReactElement } from 'react';
import { DocumentRow, getDocumentTitle } from '@/entities/document';
import { useDocumentActions } from '@/features/manage-library-item';
import type { LibraryDocument } from '@/shared/api';
import { showMenu } from '@/shared/ui';

/** A long press is a shortcut to the viewer's menu. */
export function ManagedDocumentRow({ document }: { document: LibraryDocument }): ReactElement {
  const buildActions = useDocumentActions();
  return (
    <DocumentRow
      document={document}
      onLongPress={() => showMenu(buildActions(document), getDocumentTitle(document.name))}
    />
  );
}
