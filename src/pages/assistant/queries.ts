import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import {
  askAssistant,
  deleteAssistantTurns,
  listAssistantTurns,
  PAGED_QUERY_OPTIONS,
  unwrapData,
  type AssistantQuestion,
  type AssistantTurn,
  type PageAssistantTurn,
} from '@/shared/api';

const TURNS_KEY = ['assistant', 'turns'];
const ANSWER_TIMEOUT_MS = 30_000;

type TurnPages = InfiniteData<PageAssistantTurn>;

const NO_TURNS: TurnPages = { pages: [{ items: [], nextCursor: null }], pageParams: [undefined] };

type AskMutation = UseMutationResult<AssistantTurn, Error, AssistantQuestion>;

/** Newest first. */
export function useTurns(): UseInfiniteQueryResult<TurnPages> {
  return useInfiniteQuery({
    queryKey: TURNS_KEY,
    queryFn: ({ pageParam }) => unwrapData(listAssistantTurns({ query: { cursor: pageParam } })),
    ...PAGED_QUERY_OPTIONS,
  });
}

function prependTurn(history: TurnPages, turn: AssistantTurn): TurnPages {
  const pages = history.pages.map((page, index) =>
    index === 0 ? { ...page, items: [turn, ...page.items.filter(({ id }) => id !== turn.id)] } : page,
  );
  return { ...history, pages };
}

export function useAskQuestion(): AskMutation {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: body => unwrapData(askAssistant({ body, timeout: ANSWER_TIMEOUT_MS })),
    async onSuccess(turn) {
      // A request that started before the answer would return a history without it.
      await queryClient.cancelQueries({ queryKey: TURNS_KEY });
      const history = queryClient.getQueryData<TurnPages>(TURNS_KEY);
      queryClient.setQueryData(TURNS_KEY, prependTurn(history ?? NO_TURNS, turn));
      if (!history) {
        void queryClient.invalidateQueries({ queryKey: TURNS_KEY });
      }
    },
  });
}

export function useClearHistory(): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteAssistantTurns(),
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey: TURNS_KEY });
      queryClient.setQueryData(TURNS_KEY, NO_TURNS);
    },
  });
}
