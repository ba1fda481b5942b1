/** Runs asynchronous operations one at a time, in the order in which they were added. */
export class SerialQueue {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  run<TResult>(operation: () => Promise<TResult>): Promise<TResult> {
    if (this.isClosed) {
      return Promise.reject(new Error('SerialQueue.run was called after close'));
    }
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  /** Resolves once no operation is running or waiting, including any that are added meanwhile. */
  async waitUntilIdle(): Promise<void> {
    let awaitedOperation;
    while (awaitedOperation !== this.lastOperation) {
      awaitedOperation = this.lastOperation;
      await awaitedOperation;
    }
  }

  /** Finishes the operations already added and rejects later ones. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.waitUntilIdle();
  }
}
