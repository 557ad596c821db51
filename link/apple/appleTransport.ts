import type { Transport } from '@/link/transport';
import type { WatchLinkModule } from '@/modules/watch-link';

const UNSUPPORTED_TRANSPORT: Transport = {
  getPairingState: async () => 'unsupported',
  sendMessage: () => Promise.reject(new Error('pairing state is unsupported; expected installed')),
  readInbox: async () => [],
  removeInboxMessage: async () => {},
  onChange: () => () => {},
};

/** The transport over WatchConnectivity. `nativeModule` is null on Android. */
export function createAppleTransport(nativeModule: WatchLinkModule | null): Transport {
  if (!nativeModule) return UNSUPPORTED_TRANSPORT;
  return {
    getPairingState: () => nativeModule.getPairingState(),
    sendMessage: (body) => nativeModule.sendMessage(body),
    readInbox: () => nativeModule.readInbox(),
    removeInboxMessage: (id) => nativeModule.removeInboxMessage(id),
    onChange(listener) {
      const subscription = nativeModule.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
