import type { ReactNode } from 'react';

import { terms } from '@/data/legal/terms';

import { LegalPage } from './LegalPage';

export const TermsScreen = (): ReactNode => <LegalPage document={terms} />;
