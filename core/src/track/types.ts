/** `t` is in epoch milliseconds; it is 0 in what a viewer is served. */
export type Point = readonly [lat: number, lon: number, alt: number | null, t: number];

/** A stretch recorded without a pause. */
export type Segment = readonly Point[];

/** One reading from the receiver, before any rule has judged it. */
export interface Fix {
  lat: number;
  lon: number;
  alt: number | null;
  t: number;
  accuracyM: number | null;
  speedMps: number | null;
}

export type Position = readonly [lat: number, lon: number];

/** A position or a point. */
export type Place = readonly [lat: number, lon: number, ...rest: unknown[]];

declare const checked: unique symbol;

/** A track that has been held to the recording rules. Only `recheckTrack` makes one. */
export type CheckedTrack = Segment[] & { readonly [checked]: true };
