import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';

import { trainers } from '@/db/schema/coach';
import { journalEntries } from '@/db/schema/journal';
import { flushAsyncWork } from '@test/interactions';
import { createTestDatabase } from '@test/testDatabase';

import { DatabaseContext, refetchTableQueries } from './useDatabase';
import { usePagedRows } from './usePagedRows';

const PAGE_SIZE = 2;

const buildRows = (rowCount) => range(rowCount).map((index) => ({ id: String(index) }));

/** Renders the hook over the mutable array `rows` and loads every page. */
async function renderPagedRows(rows) {
  const database = await createTestDatabase();
  jest.useFakeTimers();
  const queryClient = new QueryClient();
  const getPage = jest.fn(async (_reader, offset) => rows.slice(offset, offset + PAGE_SIZE));
  const { result, rerender } = renderHook(
    (filter) =>
      usePagedRows({
        queryKey: ['rows', filter],
        tables: [journalEntries],
        getPage,
        pageSize: PAGE_SIZE,
      }),
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>
          <DatabaseContext value={database}>{children}</DatabaseContext>
        </QueryClientProvider>
      ),
    },
  );
  async function runAction(action) {
    act(() => void action());
    await flushAsyncWork();
  }
  await flushAsyncWork();
  while (result.current.hasNextPage) await runAction(result.current.fetchNextPage);
  getPage.mockClear();

  return {
    result,
    getPage,
    commitChange: () =>
      runAction(() => refetchTableQueries(queryClient, new Set(['journal_entry']))),
    scrollToRow: (key) =>
      runAction(() =>
        result.current.listProps.onViewableItemsChanged({ viewableItems: [{ key }] }),
      ),
    changeFilter: (filter) => runAction(() => rerender(filter)),
  };
}

it.each([21, 61])('refetches four pages of %i rows after a commit', async (rowCount) => {
  const { getPage, scrollToRow, commitChange } = await renderPagedRows(buildRows(rowCount));
  await scrollToRow('10');

  await commitChange();

  expect(getPage.mock.calls.map(([, offset]) => offset)).toEqual([0, 8, 10, 12]);
});

it('refetches a stale page when the list scrolls next to it', async () => {
  const rows = buildRows(21);
  const { result, scrollToRow, commitChange } = await renderPagedRows(rows);
  rows[4] = { id: '4', isEdited: true };
  await commitChange();

  await scrollToRow('6');

  expect(result.current.data).toEqual(rows);
});

it('repeats no row that moves between a refetched and a stale page', async () => {
  const rows = buildRows(21);
  const { result, commitChange } = await renderPagedRows(rows);
  rows.shift();

  await commitChange();

  expect(result.current.data.filter(({ id }) => id === '2')).toHaveLength(1);
});

it('drops the stale pages after the new last page', async () => {
  const rows = buildRows(21);
  const { result, commitChange } = await renderPagedRows(rows);
  rows.length = 1;

  await commitChange();

  expect(result.current.data).toEqual([{ id: '0' }]);
});

it('loads only the first page of a new queryKey', async () => {
  const { getPage, changeFilter } = await renderPagedRows(buildRows(21));

  await changeFilter('gi');

  expect(getPage).toHaveBeenCalledTimes(1);
});

it('reports a read of a table that tables omits', async () => {
  const { getPage, commitChange } = await renderPagedRows([]);
  getPage.mockImplementation(async (reader) => reader.select().from(trainers));
  console.error = jest.fn();

  await commitChange();

  expect(console.error).toHaveBeenCalledWith(
    'queryFn reads trainer, but tables lists only journal_entry',
  );
});
