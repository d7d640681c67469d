/** Stored data that cannot be opened. It carries no stored content, so it is safe to log. */
export class LoadError extends Error {
  /** @param {string} reason A value of `selectLoadFailureReason`. */
  constructor(reason, rowKey) {
    super(`Loading row "${rowKey}" failed with reason ${reason}`);
    this.name = 'LoadError';
    this.reason = reason;
  }
}
