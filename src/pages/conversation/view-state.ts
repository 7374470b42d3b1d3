import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Message } from '@/shared/api';
import { useRequiredContext } from '@/shared/lib';

/** What the user is doing in one conversation screen. Rows subscribe to slices of it, so few re-render. */
type ViewState = {
  /** The message that shows its inline actions. */
  selectedId?: string;
  replyTarget?: Message;
  editTarget?: Message;
  forwardTarget?: Message;
  /** The message whose list of readers is open. */
  readersTarget?: Message;
  /** The message to scroll to, or the newest if there is no `sequence`. Each new object is one jump. */
  jump?: { sequence?: number };
};

export type ViewStore = StoreApi<ViewState>;

export const ViewContext = createContext<ViewStore | null>(null);

export function createViewStore(sequence: number | undefined): ViewStore {
  return createStore<ViewState>(() => (sequence === undefined ? {} : { jump: { sequence } }));
}

export function useViewStore(): ViewStore {
  return useRequiredContext(ViewContext, 'ViewContext');
}

export function useViewState<Value>(select: (state: ViewState) => Value): Value {
  return useStore(useViewStore(), select);
}
