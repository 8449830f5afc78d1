// Everything that the client needs from a phone, a browser or a test.

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows. Overlapping calls must run in the order of the calls. */
  execute(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

export type Unsubscribe = () => void;

export interface Clock {
  /** The device's time in epoch milliseconds. It may be wrong. */
  getTime(): number;
  /** Returns the function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}

/** Permanent files by relative path, with `/` as the separator. */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  read(path: string): Promise<Uint8Array | null>;
  /** Creates the missing directories, and never leaves a partial file at `path`. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  delete(path: string): Promise<void>;
  /** Returns the paths of the files in `directory`, which need not exist. */
  list(directory: string): Promise<string[]>;
  /** Returns a URI for display, or null when the file does not exist. It must not be stored. */
  getUri(path: string): Promise<string | null>;
}

/** A boolean that the platform reports. Listeners are called only when it changes. */
export interface ObservableFlag {
  get(): boolean;
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export interface FetchInit {
  method: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
}

export interface FetchResponse {
  status: number;
  headers: { get(name: string): string | null };
  json(): Promise<unknown>;
  arrayBuffer(): Promise<ArrayBuffer>;
}

export interface ClientPorts {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  /** Opens or creates the SQLite database `name`. It needs SQLite 3.51 or later, with FTS5. */
  openDatabase: (name: string) => Promise<SqlConnection>;
  fetch: (url: string, init: FetchInit) => Promise<FetchResponse>;
  clock: Clock;
  /** Returns a cryptographically random UUID in lower case. */
  createId: () => string;
  secrets: SecretStore;
  files: FileStore;
  isConnected: ObservableFlag;
  isForeground: ObservableFlag;
  /** Receives errors that the client handled and that indicate a defect or a storage failure. */
  reportError: (error: unknown) => void;
}
