import type { Route } from '../http/route';
import type { RunnableJob } from '../jobs/job';
import type { SocketHandler } from '../realtime/socket-handler';
import type { Context } from './context';
import type { Env } from './settings';

/** Repeated by one worker at a time. A failover can overlap two runs, so each must be safe twice. */
export interface Loop {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<unknown>;
}

/** An operator's command line. It resolves to whether it succeeded. */
export interface Command {
  name: string;
  usage: string;
  summary: string;
  run(ctx: Context, args: string[], print: (line: string) => void): Promise<boolean>;
}

export interface Finding {
  ok: boolean;
  text: string;
}

/** Everything that a feature adds to the server. A feature that offers hooks augments this. */
export interface Feature {
  name: string;
  /** SQL by name. Names sort across features, and a released migration never changes. */
  migrations?: Record<string, string>;
  /** Checked before the server starts. */
  settings?: ((env: Env) => unknown)[];
  /** Runs in every process, after migrations. */
  prepare?(ctx: Context): Promise<void>;
  routes?: Route[];
  socketHandlers?: SocketHandler[];
  jobs?: RunnableJob[];
  loops?(ctx: Context): Loop[];
  commands?: Command[];
  /** Checks the feature's records against the ledger, for `npm run reconcile`. */
  reconcile?(ctx: Context): Promise<Finding[]>;
}
