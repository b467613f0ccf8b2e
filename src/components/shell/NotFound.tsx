import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { tabOrOnboarding } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';

export function NotFound({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Screen
      footer={<Button label="Go to Home" onPress={() => router.dismissTo(tabOrOnboarding('/'))} />}
    >
      <EmptyState
        drawing={<SceneDrawing scene="history" size={150} />}
        title={title}
        message={message}
      />
    </Screen>
  );
}
