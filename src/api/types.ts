import type { components } from './schema';

/** The server's components, generated from backend/openapi.yaml. */
export type Schemas = components['schemas'];

export type Me = Schemas['Me'];
export type TokenPair = Schemas['TokenPair'];

export interface Page<T> {
  results: T[];
  nextCursor: string | null;
}
