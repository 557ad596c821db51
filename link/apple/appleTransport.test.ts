import { NativeModule } from 'expo';

import { MemoryKeyValueStore } from '@/dev/storage/memoryKeyValueStore';
import { createNight } from '@/dev/storage/recordFactories';
import { createWatchLink } from '@/link/createWatchLink';
import { watchLinkModule } from '@/modules/watch-link';
import { encodeMessage } from '@/watch/messages';

import { createAppleTransport } from './appleTransport';

const night = createNight('installation-1', 'session-1');
const nightMessage = { id: '1', body: encodeMessage({ type: 'night', night }), receivedAt: 0 };

function createNativeModule(initialInbox = []) {
  let inbox = initialInbox;
  return Object.assign(new NativeModule(), {
    getPairingState: async () => 'installed',
    sendMessage: jest.fn(async () => {}),
    readInbox: async () => inbox,
    async removeInboxMessage(id) {
      inbox = inbox.filter((message) => message.id !== id);
    },
    receiveMessage(message) {
      inbox = [...inbox, message];
      this.emit('onChange');
    },
  });
}

function createLink(nativeModule) {
  return createWatchLink({
    transport: createAppleTransport(nativeModule),
    keyValueStore: new MemoryKeyValueStore(),
    clock: { getNow: () => 0, subscribe: () => () => {} },
  });
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

describe('on iOS', () => {
  test('a night received before JavaScript started is delivered', async () => {
    const storeNight = jest.fn();
    createLink(createNativeModule([nightMessage])).onResults(storeNight);
    await flushPromises();
    expect(storeNight.mock.calls).toEqual([[night]]);
  });

  test('a night received while the app runs is delivered without a reload', async () => {
    const nativeModule = createNativeModule();
    const storeNight = jest.fn();
    createLink(nativeModule).onResults(storeNight);
    await flushPromises();

    nativeModule.receiveMessage(nightMessage);
    await flushPromises();
    expect(storeNight.mock.calls).toEqual([[night]]);
  });

  test('a stored night is acknowledged through the native module', async () => {
    const nativeModule = createNativeModule([nightMessage]);
    createLink(nativeModule).onResults(jest.fn());
    await flushPromises();
    expect(nativeModule.sendMessage).toHaveBeenCalledWith(
      encodeMessage({ type: 'nightAck', sessionId: night.session.id }),
    );
  });
});

describe('without the native module, as on Android', () => {
  test('the watch is reported as unsupported', async () => {
    const status = await createLink(watchLinkModule).status();
    expect(status).toMatchObject({ state: 'missing', missingReason: 'unsupported' });
  });

  test('sending a message rejects', async () => {
    const transport = createAppleTransport(watchLinkModule);
    await expect(transport.sendMessage('body')).rejects.toThrow('unsupported');
  });
});
