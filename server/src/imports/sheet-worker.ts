import { MessageChannel } from 'node:worker_threads';
import { Piscina } from 'piscina';
import type { OnProgress } from './import-sheet';
import type * as tasks from './sheet-tasks';

type Tasks = typeof tasks;

/** Where sheet-tasks.ts is and how Node runs it, which differs between source and a build. */
export interface WorkerScript {
  filename: string;
  execArgv: string[];
}

export interface SheetWorker {
  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0]['input'],
    onProgress?: OnProgress,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  stop(): Promise<void>;
}

/** Work on whole sheets runs on another thread, so that residents' requests never wait behind it. */
export function startSheetWorker(script: WorkerScript, databaseUrl: string): SheetWorker {
  const threads = new Piscina({
    ...script,
    name: 'importTask',
    minThreads: 0,
    maxThreads: 2,
    // Long enough to stay warm while a curator adjusts a preview. Then its memory is given back.
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: 1_024 },
  });
  return {
    run(name, input, onProgress) {
      const { port1, port2: progress } = new MessageChannel();
      if (onProgress) port1.on('message', onProgress);
      return threads
        .run({ databaseUrl, input, progress }, { name, transferList: [progress] })
        .finally(() => port1.close());
    },
    stop: () => threads.destroy(),
  };
}
