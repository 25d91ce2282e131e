import { servedToViewer, type EndpointRequest, type Page, type Route, type SharedRoute } from '@odomark/core';
import { found, paged, rowOf, rowsOf } from '../lookups';
import { viewerVersion } from '../protection';
import { routeFor } from '../served';
import { hasRight, relationTo, requireRight, requireUserRight } from '../standings';
import type { Call, Handlers } from '../state';

function sharedPage(
  call: Call,
  routes: Route[],
  query: EndpointRequest<'listRoutes'>['query'],
): Page<SharedRoute> {
  const shared = routes
    .filter(({ id, visibility }) => visibility !== 'private' && hasRight(call, 'view', 'routes', id))
    .map((route) => {
      const { polyline, ...card } = routeFor(call, route);
      return card;
    });
  return paged(shared, (route) => route.startedAt, query);
}

function liker(liked: boolean): Handlers['likeRoute'] {
  return ({ params }, call) => {
    requireRight(call, 'view', 'routes', params.id);
    const { likerIds } = found(call.state.tracks.get(params.id));
    likerIds[liked ? 'add' : 'delete'](call.userId);
    return { liked, likeCount: likerIds.size };
  };
}

export const feedHandlers = {
  likeRoute: liker(true),
  unlikeRoute: liker(false),

  feed({ query }, call) {
    const routes = rowsOf(call.state, 'routes').filter(
      ({ userId, visibility }) =>
        relationTo(call, userId) === 'friend' || (query.scope === 'all' && visibility === 'public'),
    );
    return sharedPage(call, routes, query);
  },

  listUserRoutes({ params, query }, call) {
    requireUserRight(call, 'view', params.id);
    return sharedPage(call, rowsOf(call.state, 'routes', params.id), query);
  },

  previewRoute({ params: { id }, query: { radiusM } }, call) {
    const { state } = call;
    requireRight(call, 'viewRawTrack', 'routes', id);
    const route = routeFor(call, found(rowOf(state, 'routes', id)));
    const view = viewerVersion(
      state,
      radiusM ? { ...route, protectionOn: true, protectionRadiusM: radiusM } : route,
      route.polyline,
    );
    const visibility = rowOf(state, 'vehicles', route.vehicleId)?.profileVisibility ?? 'private';
    return servedToViewer(
      { ...route, ...view },
      { relation: route.visibility === 'public' ? 'stranger' : 'friend', visibility },
    );
  },
} satisfies Partial<Handlers>;
