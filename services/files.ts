export interface FileEntry {
  name: string;
  byteCount: number;
}

/** A flat directory. A name is never a path. Writes and renames are not atomic. */
export interface FileDirectory {
  /** The URI changes between app updates on iOS, so it must not be stored. */
  getFileUri(name: string): string;
  hasFile(name: string): Promise<boolean>;
  listFiles(): Promise<FileEntry[]>;
  /** Rejects when the file is missing, as does readBase64. */
  readText(name: string): Promise<string>;
  readBase64(name: string): Promise<string>;
  writeText(name: string, text: string, options?: { append: boolean }): Promise<void>;
  writeBase64(name: string, base64: string): Promise<void>;
  /** Rejects when a file named nextName exists. */
  renameFile(name: string, nextName: string): Promise<void>;
  /** Resolves when the file is already missing. */
  deleteFile(name: string): Promise<void>;
}

export interface Files {
  /** Logos, signatures and photos, in the document directory. */
  images: FileDirectory;
  /** Snapshots and other durable files, in the document directory. */
  data: FileDirectory;
  /** Files for the share sheet, in the cache directory. */
  cache: FileDirectory;
}
