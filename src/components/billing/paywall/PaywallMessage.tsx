import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';

import type { PlanAction } from '../planActions';
import { Medallion, type Seal } from './Medallion';
import { useSpareRoom } from './Room';

interface PaywallMessageProps {
  draw: (size: number) => ReactNode;
  seal?: Seal;
  title: string;
  message?: string;
  action: PlanAction;
  onClose?: () => void;
  /** Goes under the main button. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The paywall when it has nothing to sell. */
export function PaywallMessage({
  draw,
  seal,
  title,
  message,
  action,
  onClose,
  footer,
  children,
}: PaywallMessageProps): ReactNode {
  const size = useSpareRoom().drawing === null ? 128 : 216;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <Screen
      header={<TopBar leave="Close" title="Chairnote Pro" onLeave={onClose} />}
      footer={
        <>
          <Button {...action} />
          {footer}
        </>
      }
    >
      <Column gap="lg" justify="center" style={{ flexGrow: 1 }}>
        <FadeIn style={{ alignSelf: 'center' }}>
          <Medallion size={size} seal={seal} draw={draw} />
        </FadeIn>
        <Column gap="sm">
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          {message !== undefined && (
            <Text color="secondary" align="center">
              {message}
            </Text>
          )}
        </Column>
        {children}
      </Column>
    </Screen>
  );
}
