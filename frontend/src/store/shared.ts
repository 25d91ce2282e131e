import type {
  EndpointInput,
  EndpointName,
  EndpointReply,
  Page,
  RouteDetail,
  SharedRoute,
} from '@odomark/core';
import {
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ApiError } from '../api/apiError';
import { onPull, onSignOut, request } from './online';

// Other people's content is held only while it is on screen, and is asked for again after each pull.
const client = new QueryClient({
  defaultOptions: { queries: { gcTime: 0, retry: false, networkMode: 'always' } },
});

onPull(() => void client.invalidateQueries());
onSignOut(() => client.clear());

/** Loading while it has neither `data` nor `error`. */
export interface Shared<Data> {
  data: Data | undefined;
  error: Error | null;
  reload(): Promise<unknown>;
}

interface SharedRoutes extends Shared<SharedRoute[]> {
  loadingMore: boolean;
  loadMore(): void;
}

/** A lost connection leaves what is on screen. A refusal takes it away. */
function shown<Data>({
  data,
  error,
  refetch,
}: Pick<UseQueryResult<Data>, 'data' | 'error' | 'refetch'>): Shared<Data> {
  const isRefused = error instanceof ApiError && [403, 404].includes(error.status);
  return { data: isRefused ? undefined : data, error, reload: () => refetch() };
}

/** Asks nothing while `input` is null. */
export function useShared<Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name> | null,
): Shared<EndpointReply<Name>> {
  return shown(
    useQuery<EndpointReply<Name>>(
      {
        queryKey: [name, input],
        queryFn: () => request(name, input as EndpointInput<Name>),
        enabled: input !== null,
      },
      client,
    ),
  );
}

export type RouteSource = { scope: 'all' | 'friends' } | { userId: string };

type RoutePages = InfiniteData<Page<SharedRoute>>;

function routesOf({ pages }: RoutePages): SharedRoute[] {
  return pages.flatMap((page) => page.items);
}

export function useSharedRoutes(source: RouteSource): SharedRoutes {
  const query = useInfiniteQuery(
    {
      queryKey: ['routes', source],
      queryFn: ({ pageParam: cursor }) =>
        'scope' in source
          ? request('feed', { query: { cursor, scope: source.scope } })
          : request('listUserRoutes', { params: { id: source.userId }, query: { cursor } }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.cursor,
      select: routesOf,
    },
    client,
  );
  return {
    ...shown(query),
    loadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}

export async function setLiked(id: string, liked: boolean): Promise<void> {
  const likes = await request(liked ? 'likeRoute' : 'unlikeRoute', { params: { id } });
  const updated = <Route extends SharedRoute>(route: Route): Route =>
    route.id === id ? { ...route, ...likes } : route;
  client.setQueriesData<RouteDetail>({ queryKey: ['getRoute'] }, (route) => route && updated(route));
  client.setQueriesData<RoutePages>(
    { queryKey: ['routes'] },
    (data) =>
      data && { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(updated) })) },
  );
}
