import { buildQueryKey } from './queryClient';

const EMPTY_HISTORY = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

/** Returns the ChatMessages that the server stored for `response`, newest first. */
const buildMessages = (request, { id, kind, text, bands, events, createdAt }) =>
  kind === 'chat'
    ? [
        { id, requestId: id, role: 'assistant', text, bands, events, createdAt },
        { id: `${id}:user`, requestId: id, role: 'user', text: request.text, createdAt },
      ]
    : [];

/** Adds a result of `generateAiResponse` to the cached chat, which also holds the quota. */
export const cacheAiResponse = async (queryClient, { accountId, request, response }) => {
  const filters = { queryKey: buildQueryKey('listChatMessages', {}, { accountId }), exact: true };
  const state = queryClient.getQueryState(filters.queryKey);
  // A page already on its way may predate the response, and would remove it from the screen.
  await queryClient.cancelQueries(filters);

  queryClient.setQueriesData(filters, (history = EMPTY_HISTORY) => {
    const [newestPage, ...olderPages] = history.pages;
    const items = [
      ...buildMessages(request, response),
      ...newestPage.items.filter((message) => message.requestId !== request.id),
    ];
    const { remainingMessageCount } = response;
    return { ...history, pages: [{ ...newestPage, items, remainingMessageCount }, ...olderPages] };
  });

  if (!state?.data || state.fetchStatus === 'fetching') {
    queryClient.invalidateQueries(filters);
  }
};

export const clearCachedChat = (queryClient) =>
  queryClient.setQueriesData(
    { queryKey: ['listChatMessages'] },
    (history) =>
      history && { ...EMPTY_HISTORY, pages: [{ ...history.pages[0], ...EMPTY_HISTORY.pages[0] }] },
  );
