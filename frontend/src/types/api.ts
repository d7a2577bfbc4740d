import type { components, operations } from './openapi';

type Schemas = components['schemas'];

export type Section = Schemas['Section'];
export type Channel = Schemas['Channel'];
export type Video = Schemas['Video'];
export type FeedPage = Schemas['FeedPage'];
export type FeedQuery = operations['get_feed']['parameters']['query'];

export type ErrorResponse = Schemas['ErrorResponse'];
export type VerifyResponse = Schemas['VerifyResponse'];
export type SyncRecord = Schemas['SyncRecord'];
export type EntityName = SyncRecord['entity'];
export type SyncRequest = Schemas['SyncRequest'];
export type SyncResponse = Schemas['SyncResponse'];
export type RejectedRecord = Schemas['RejectedRecord'];

/** A record as the app stores and edits it: its id and every field of its `data`. */
export type EntityRecord<Name extends EntityName> = { id: string } & Required<
  NonNullable<Extract<SyncRecord, { entity: Name }>['data']>
>;
