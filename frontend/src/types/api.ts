import type { components, operations } from './openapi';

type Schemas = components['schemas'];

export type Section = Schemas['Section'];
export type Channel = Schemas['Channel'];
export type Video = Schemas['Video'];
export type FeedPage = Schemas['FeedPage'];
export type FeedQuery = operations['get_feed']['parameters']['query'];
