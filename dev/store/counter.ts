import { createStore } from '@/state/createStore';
import type { Product } from '@/types/billing';

interface Counter {
  /** The purchase that the confirmation sheet is asking about. */
  request: { product: Product; answer: (isConfirmed: boolean) => void } | null;
  /** Each of these lets one hanging call go on. */
  held: (() => void)[];
  hasKilledApp: boolean;
}

/** The calls that the practice store has not answered yet. They end with the app. */
export const useCounter = createStore<Counter>({ request: null, held: [], hasKilledApp: false });

export function askToConfirm(product: Product): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      useCounter.setState({ request: null });
      resolve(isConfirmed);
    };
    useCounter.setState({ request: { product, answer } });
  });
}

export const hang = (): Promise<void> =>
  new Promise((resolve) => useCounter.setState(({ held }) => ({ held: [...held, resolve] })));

export function deliverLateAnswers(): void {
  const { held } = useCounter.getState();
  useCounter.setState({ held: [] });
  held.forEach((deliver) => deliver());
}

export function killBeforeAnswering(): Promise<never> {
  return new Promise(() => useCounter.setState({ hasKilledApp: true }));
}
