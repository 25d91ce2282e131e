import type {
  EndpointName,
  EndpointReply,
  EndpointRequest,
  EntryKind,
  EntryRows,
  PhotoTarget,
  Position,
  Profile,
  Stamps,
  StoredFriendship,
  StoredMember,
  ViewerRoute,
  Zone,
} from '@odomark/core';
import type { Caller } from '@odomark/frontend/src/api/api';

export interface StoredEntry<Kind extends EntryKind> {
  /** Null once deleted. */
  row: EntryRows[Kind] | null;
  /** The user of a vehicle or route, or the vehicle of a record. */
  parentId: string;
  stamps: Stamps;
  revision: number;
}

export interface StoredUser {
  profile: Profile;
  stamps: Stamps;
  zones: Zone[];
  blockedIds: Set<string>;
}

export interface StoredTrack {
  polyline: string;
  ends: Position[];
  view: ViewerRoute;
  likerIds: Set<string>;
}

/** Plain data, so that the browser can keep it across a reload. */
export interface State {
  /** Tells this server's cursors from another's. */
  id: string;
  revision: number;
  codes: Map<string, string>;
  /** From a token to its user. */
  sessions: Map<string, string>;
  users: Map<string, StoredUser>;
  entries: { [Kind in EntryKind]: Map<string, StoredEntry<Kind>> };
  tracks: Map<string, StoredTrack>;
  photos: Map<string, { target: PhotoTarget; ownerId: string; file: Blob }>;
  members: Map<string, StoredMember>;
  friendships: Map<string, StoredFriendship>;
  reports: EndpointRequest<'report'>['body'][];
  /** From a receipt to the account that bought it. */
  purchases: Map<string, string>;
}

export interface Call extends Caller {
  state: State;
  userId: string;
}

export type Handlers = {
  [Name in EndpointName]: (request: EndpointRequest<Name>, call: Call) => EndpointReply<Name>;
};

export function emptyState(): State {
  return {
    id: crypto.randomUUID(),
    revision: 0,
    codes: new Map(),
    sessions: new Map(),
    users: new Map(),
    entries: {
      vehicles: new Map(),
      routes: new Map(),
      expenses: new Map(),
      maintenance: new Map(),
      documents: new Map(),
    },
    tracks: new Map(),
    photos: new Map(),
    members: new Map(),
    friendships: new Map(),
    reports: [],
    purchases: new Map(),
  };
}
