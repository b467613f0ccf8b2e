import type { Billing } from '@/services/billing/types';

/** The line to the store for one launch. Once it is closed, no answer or timer gets through. */
export class StoreLine {
  private isOpen = true;
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();

  constructor(private readonly billing: Billing) {}

  ask<Result>(call: (billing: Billing) => Promise<Result>, ifThrown: Result): Promise<Result> {
    const attempt = async (): Promise<Result> => call(this.billing);
    return new Promise((resolve) => {
      void attempt()
        .catch(() => ifThrown)
        .then((result) => this.isOpen && resolve(result));
    });
  }

  /** Gives a function that cancels the timer. */
  after(delay: number, action: () => void): () => void {
    const timer = setTimeout(() => {
      this.timers.delete(timer);
      action();
    }, delay);
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
      clearTimeout(timer);
    };
  }

  /** The work's result, or null if it takes too long. The work itself carries on. */
  within<Result>(limit: number, work: Promise<Result>): Promise<Result | null> {
    return new Promise((resolve, reject) => {
      const cancel = this.after(limit, () => resolve(null));
      work.then(resolve, reject).finally(cancel);
    });
  }

  close(): void {
    this.isOpen = false;
    this.timers.forEach((timer) => clearTimeout(timer));
  }
}
