import { newQuickJSWASMModule } from 'quickjs-emscripten';

export interface QuickJsProgram {
  /** Takes an event and returns its effects, both as JSON. */
  handleEvent(eventJson: string): string;
  /** The heap's high-water mark, including the engine, the compiled bundle and fragmentation. */
  getPeakHeapBytes(): number;
}

/** Evaluates `bundle` in a new WebAssembly instance of QuickJS, which is garbage-collected whole. */
export async function createQuickJsProgram(bundle: string): Promise<QuickJsProgram> {
  const quickJs = await newQuickJSWASMModule();

  // WebAssembly memory starts zeroed, the heap grows upward, and freed blocks are not cleared.
  function findHighestUsedAddress(): number {
    return new Uint8Array(quickJs.getWasmMemory().buffer).findLastIndex((byte) => byte !== 0);
  }

  const runtime = quickJs.newRuntime();
  const heapStartAddress = findHighestUsedAddress();
  const context = runtime.newContext();
  context.evalCode(bundle).unwrap().dispose();
  const handler = context.getProp(context.global, 'handleEvent');

  return {
    handleEvent(eventJson) {
      const result = context
        .newString(eventJson)
        .consume((argument) => context.callFunction(handler, context.undefined, argument));
      return result.unwrap().consume((effectsJson) => context.getString(effectsJson));
    },
    getPeakHeapBytes: () => findHighestUsedAddress() - heapStartAddress,
  };
}
