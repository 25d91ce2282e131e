export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  size: number;
  /** Apart from picking, so that an oversized file is refused unread. */
  text(): Promise<string>;
}

export interface FilePicker {
  pick(): Promise<PickedFile | null>;
}
