import { createStore, useStore, type StoreApi } from 'zustand';
import { createAccountStore, useAccount, type Account, type AccountModule } from '@/entities/account';
import { deleteLocalFile, importFile } from '@/entities/file';
import type { LocalFile } from '@/shared/services';

const STORAGE_KEY = 'scan-draft';

/** `rotation` is in degrees, clockwise. */
export type ScanPage = { file: LocalFile; rotation: number };
type ScanDraft = { pages: ScanPage[]; name: string; folderId: string | null };

const EMPTY_DRAFT: ScanDraft = { pages: [], name: '', folderId: null };

/** The account's one unfinished scan. Every change is saved at once, so that an app kill loses nothing. */
class ScanEditor {
  readonly store: StoreApi<ScanDraft>;

  constructor(private readonly account: Account) {
    this.store = createStore(() => account.database.getValue<ScanDraft>(STORAGE_KEY) ?? EMPTY_DRAFT);
  }

  get pages(): ScanPage[] {
    return this.store.getState().pages;
  }

  update(changes: Partial<ScanDraft>): void {
    this.store.setState(changes);
    this.account.database.setValue(STORAGE_KEY, this.store.getState());
  }

  async capturePages(): Promise<void> {
    for (const uri of await this.account.services.scanner.capturePages()) {
      const file = await importFile(this.account, { uri, name: 'page.jpg', mime: 'image/jpeg' });
      this.update({ pages: [...this.pages, { file, rotation: 0 }] });
    }
  }

  rotatePage(index: number): void {
    this.update({
      pages: this.pages.map((page, pageIndex) =>
        pageIndex === index ? { ...page, rotation: (page.rotation + 90) % 360 } : page,
      ),
    });
  }

  movePage(fromIndex: number, toIndex: number): void {
    const pages = [...this.pages];
    pages.splice(toIndex, 0, ...pages.splice(fromIndex, 1));
    this.update({ pages });
  }

  async deletePage({ file }: ScanPage): Promise<void> {
    this.update({ pages: this.pages.filter(page => page.file.path !== file.path) });
    await deleteLocalFile(this.account, file);
  }

  async discard(): Promise<void> {
    const { pages } = this;
    this.update(EMPTY_DRAFT);
    await Promise.all(pages.map(({ file }) => deleteLocalFile(this.account, file)));
  }
}

const getScanEditor = createAccountStore(account => new ScanEditor(account));

export const scanModule: AccountModule = {
  countUnsent: account => (getScanEditor(account).pages.length > 0 ? 1 : 0),
};

export function useScanEditor(): ScanEditor {
  return getScanEditor(useAccount());
}

export function useScanDraft(): ScanDraft {
  return useStore(useScanEditor().store);
}
