import type {
  EndpointInput,
  EndpointName,
  EndpointReply,
  Language,
  PhotoSize,
  PhotoTarget,
} from '@odomark/core';

export interface Caller {
  accessToken: string | null;
  language: Language;
  deviceId?: string;
  sequence?: number;
  onServerTime?(epochMs: number): void;
}

export interface ImageAddress {
  uri: string;
  headers?: Record<string, string>;
}

/** The way to the server. A call that is refused or gets no answer rejects with an `ApiError`. */
export interface Api {
  call<Name extends EndpointName>(
    name: Name,
    input: EndpointInput<Name>,
    caller: Caller,
  ): Promise<EndpointReply<Name>>;
  uploadPhoto(target: PhotoTarget, key: string, file: Blob, caller: Caller): Promise<void>;
  photoAddress(key: string, size: PhotoSize, caller: Caller): ImageAddress;
}
