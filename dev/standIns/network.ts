import { Refusal } from '@odomark/core';
import type { Api, Caller } from '@odomark/frontend/src/api/api';
import { ApiError } from '@odomark/frontend/src/api/apiError';
import type { NetworkMonitor } from '@odomark/frontend/src/device/network';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** Aeroplane mode. Not `navigator.onLine`, since a computer with no network still reaches its own server. */
export const useNetwork = create(persist(() => ({ offline: false }), { name: 'dev.network' }));

export function setOffline(offline: boolean): void {
  useNetwork.setState({ offline });
}

export const switchedNetwork: NetworkMonitor = {
  watch(listener) {
    listener(!useNetwork.getState().offline);
    return useNetwork.subscribe(({ offline }) => listener(!offline));
  },
};

async function ifOnline<Reply>({ language }: Caller, send: () => Promise<Reply>): Promise<Reply> {
  if (useNetwork.getState().offline) throw ApiError.from(new Refusal('no_answer'), language);
  return send();
}

/** While the switch is on, no call leaves the app. */
export function behindSwitch(api: Api): Api {
  return {
    call: (name, input, caller) => ifOnline(caller, () => api.call(name, input, caller)),
    uploadPhoto: (target, key, file, caller) =>
      ifOnline(caller, () => api.uploadPhoto(target, key, file, caller)),
    photoAddress: (key, size, caller) => api.photoAddress(key, size, caller),
  };
}
