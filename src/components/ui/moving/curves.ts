/** The CSS curves nearest to the springs that a phone runs. */
export const curves = {
  settle: 'cubic-bezier(0.2, 0.9, 0.3, 1)',
  bounce: 'cubic-bezier(0.3, 1.5, 0.6, 1)',
} as const;
