import type { KeyboardEvent } from 'react';

import type { HardwareKeyboard } from './types';

const ARROW_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};
const SCROLL_LINE = 40;

/** The controls that he has worked by key, the latest first. */
let trail: HTMLElement[] = [];

function neighborOf(control: HTMLElement, step: number): HTMLElement | undefined {
  const group = control.closest('[role=tablist], [role=radiogroup]');
  const choices = [...(group?.querySelectorAll<HTMLElement>('[role=tab], [role=radio]') ?? [])];
  return choices.at((choices.indexOf(control) + step) % choices.length);
}

function workControl(event: KeyboardEvent<HTMLElement>): void {
  const { key, currentTarget: control } = event;
  if (event.altKey || event.metaKey) return;
  if (key === 'Enter' || key === ' ')
    trail = [control, ...trail.filter((earlier) => earlier !== control && earlier.isConnected)];
  // react-native-web leaves out Enter on a link, and Space on all but a button.
  const missingKey = control.role === 'link' ? 'Enter' : ' ';
  if (key === missingKey && control.tagName !== 'BUTTON') {
    event.preventDefault();
    if (!event.repeat) control.click();
  }
  const step = ARROW_STEPS[key];
  const neighbor = step && neighborOf(control, step);
  if (neighbor) {
    event.preventDefault();
    neighbor.focus();
  }
}

function scrollInverted(event: KeyboardEvent<HTMLElement>): void {
  const list = event.currentTarget;
  const page = list.clientHeight - SCROLL_LINE;
  const upward: Partial<Record<string, number>> = {
    ArrowUp: SCROLL_LINE,
    ArrowDown: -SCROLL_LINE,
    PageUp: page,
    PageDown: -page,
    Home: list.scrollHeight,
    End: -list.scrollHeight,
  };
  // On a control inside the list, Space presses it.
  if (event.target === list) upward[' '] = event.shiftKey ? page : -page;
  const distance = upward[event.key];
  if (!distance) return;
  event.preventDefault();
  list.scrollTop += distance;
}

export const keyboard: HardwareKeyboard = {
  controlProps: { onKeyDown: workControl },
  invertedListProps: { onKeyDown: scrollInverted },
  coveredProps: { inert: true },
  restoreFocus() {
    // A control on a screen that is still hidden does not take the focus.
    for (const control of trail) {
      if (document.activeElement === document.body) control.focus({ preventScroll: true });
    }
  },
};
