import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '@/components/ui/TextField';

export const UNREADABLE_TIME = 'That isn’t a time we can read. Try 7:30 am or 19:30.';

export function TimeField(props: ComponentProps<typeof TextField>): ReactNode {
  // A number pad has no colon, and no letters for "pm".
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      selectTextOnFocus
      {...props}
    />
  );
}
