import type { Connection } from './connection';
import type { StoreDependencies } from './types';

export interface ActionContext extends StoreDependencies {
  /** False before a successful load and during "Delete all data". */
  isConnected(): boolean;
  /** Throws unless `isConnected()`. */
  getConnection(): Connection;
}
