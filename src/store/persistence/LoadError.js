/** Stored data that cannot be opened. It carries no stored content, so it is safe to log. */
export class LoadError extends Error {
  /** @param {string} reason A value of `selectLoadFailureReason`. */
  constructor(reason, rowKey) {
    const subject = rowKey ? `row "${rowKey}"` : 'stored data';
    super(`Loading ${subject} failed with reason ${reason}`);
    this.name = 'LoadError';
    this.reason = reason;
  }
}
