export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  /** Values in the order of `keys`, null where there is none. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  setMany(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}

/** Files in the documents folder, by relative name (`folder/file`), since iOS moves that folder. */
export interface FileStore {
  readText(name: string): Promise<string | null>;
  /** A kill leaves the old file or the whole new one. */
  writeText(name: string, text: string): Promise<void>;
  /** Keeps a file that a picker or the map left in the cache. */
  adopt(uri: string, name: string): Promise<void>;
  /** An address that an image view can show, or null where the file is missing. */
  uriOf(name: string): Promise<string | null>;
  /** The JPEG as a value for `FormData.append`, or null where the file is missing. */
  uploadPart(name: string): Promise<Blob | null>;
  list(folder: string): Promise<string[]>;
  /** Removes a file, or a folder with all that it holds. */
  remove(name: string): Promise<void>;
}

export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
