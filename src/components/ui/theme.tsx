import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { schemes, type SchemeName, type ThemeColors } from '@/constants/theme';

const SchemeContext = createContext<SchemeName>('light');

export function useTheme(): { scheme: SchemeName; colors: ThemeColors } {
  const scheme = use(SchemeContext);
  return { scheme, colors: schemes[scheme] };
}

export function ForcedScheme({
  scheme,
  children,
}: {
  scheme: SchemeName;
  children: ReactNode;
}): ReactNode {
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function SystemScheme({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ForcedScheme scheme={scheme}>{children}</ForcedScheme>;
}
