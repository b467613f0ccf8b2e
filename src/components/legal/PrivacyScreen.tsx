import type { ReactNode } from 'react';

import { privacy } from '@/data/legal/privacy';

import { LegalPage } from './LegalPage';

export const PrivacyScreen = (): ReactNode => <LegalPage document={privacy} />;
