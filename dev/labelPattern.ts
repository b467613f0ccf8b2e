/** Matches a control by its whole label, or a row by the title before its detail. */
export function labelPattern(label: string | RegExp): RegExp {
  return typeof label === 'string'
    ? new RegExp(`^${label.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}($|: )`)
    : label;
}
