import type { ReactNode } from 'react';

import { NotFound } from '@/components/shell/NotFound';

export default function UnknownPage(): ReactNode {
  return <NotFound title="There is no such page" message="The link may be old or mistyped." />;
}
