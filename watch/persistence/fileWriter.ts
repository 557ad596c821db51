import type { EmitEffect } from '@/watch/hostProtocol';

import { isResultFileName } from './savedFiles';

/** Emits file effects, and repeats failed ones before the next write. */
export interface FileWriter {
  replaceFile(name: string, text: string): void;
  appendFile(name: string, text: string): void;
  deleteFile(name: string): void;
  retryFailedWrites(): void;
  /** Call first for each event, with whether it reports a failure of the previous event's writes. */
  settleWrites(hasFailed: boolean): void;
}

export function createFileWriter(files: Record<string, string>, emit: EmitEffect): FileWriter {
  /** The expected contents of each file. */
  const chunksByName = new Map(Object.entries(files).map(([name, text]) => [name, [text]]));
  const unsettledNames = new Set<string>();
  const failedNames = new Set<string>();

  function writeFile(name: string): void {
    const chunks = chunksByName.get(name);
    unsettledNames.add(name);
    emit(
      chunks ? { type: 'replaceFile', name, text: chunks.join('') } : { type: 'deleteFile', name },
    );
  }

  function retryFailedWrites(): void {
    const names = [...failedNames];
    failedNames.clear();
    const writtenNames = names.filter((name) => chunksByName.has(name));
    // A log must outlive a failure to write its result. Other writes may need the space it frees.
    writtenNames.filter(isResultFileName).forEach(writeFile);
    names.filter((name) => !chunksByName.has(name)).forEach(writeFile);
    writtenNames.filter((name) => !isResultFileName(name)).forEach(writeFile);
  }

  return {
    retryFailedWrites,
    replaceFile(name, text) {
      chunksByName.set(name, [text]);
      failedNames.delete(name);
      retryFailedWrites();
      writeFile(name);
    },
    appendFile(name, text) {
      retryFailedWrites();
      chunksByName.get(name)?.push(text);
      unsettledNames.add(name);
      emit({ type: 'appendFile', name, text });
    },
    deleteFile(name) {
      chunksByName.delete(name);
      failedNames.delete(name);
      retryFailedWrites();
      writeFile(name);
    },
    settleWrites(hasFailed) {
      if (hasFailed) unsettledNames.forEach((name) => failedNames.add(name));
      unsettledNames.clear();
    },
  };
}
