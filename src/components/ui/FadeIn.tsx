import type { ReactNode } from 'react';

import { Entering } from './moving/Entering';
import type { EnteringProps } from './moving/types';

/** Springs into place when it is mounted. With reduced motion it is simply there. */
export function FadeIn({
  entrance = 'rise',
  delay = 0,
  ...rest
}: Partial<EnteringProps>): ReactNode {
  return <Entering entrance={entrance} delay={delay} {...rest} />;
}
