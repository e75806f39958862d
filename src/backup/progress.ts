export interface Progress {
  completedCount: number;
  totalCount: number;
}

export interface ProgressOptions {
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}

// React Native's AbortSignal has no throwIfAborted.
export class AbortError extends Error {
  override name = 'AbortError';
}

/** Lets the screen update and handle a press, which a microtask would not. Rejects if `signal` is aborted. */
export async function yieldToEventLoop(signal: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal.aborted) throw new AbortError('signal.aborted=true');
}

/** Processes one item at a time. Checks `signal` before each item and after the last. */
export async function processSequentially<Item>(
  items: readonly Item[],
  { signal, onProgress }: ProgressOptions,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  function reportProgress(completedCount: number): Promise<void> {
    onProgress({ completedCount, totalCount: items.length });
    return yieldToEventLoop(signal);
  }

  for (const [itemIndex, item] of items.entries()) {
    await reportProgress(itemIndex);
    await processItem(item);
  }
  await reportProgress(items.length);
}
