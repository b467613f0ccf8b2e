import type { ComponentProps, ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

type CardNameProps = ComponentProps<typeof Text> & { name: string };

/** A cut and a beard get a line each, so that neither name is split between two. */
export function CardName({ name, ...text }: CardNameProps): ReactNode {
  return <Text {...text}>{name.replace(' + ', ' +\n')}</Text>;
}
