import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useTheme } from '@/components/ui/theme';
import { space } from '@/constants/theme';
import { mayBuy } from '@/engine/access/offers';
import { tierOf } from '@/engine/access/planStatus';
import { useBillingRecord } from '@/state/billing/record';

import { openPaywall } from './paywallLink';
import { remedyFor, storeLink } from './planActions';
import { PlanSummary } from './PlanSummary';
import { PendingNotice, StillRenewingNotice } from './standingNotices';
import { useRestore } from './useRestore';

const seePlans = (): void => openPaywall('plan');

export function PlanSection(): ReactNode {
  const { colors } = useTheme();
  const record = useBillingRecord();
  const restore = useRestore();
  const tier = tierOf(record);
  const hasOffers = mayBuy(record, 'lifetime');
  const remedy = remedyFor(record);
  const manage = storeLink(record.plan, 'Manage subscription');

  return (
    <Section minor title="Your plan">
      <ListGroup>
        <Column gap="md" style={{ padding: space.lg }}>
          <PlanSummary record={record} />
          {remedy && <Button {...remedy} compact />}
          {!remedy && hasOffers && tier !== 'pro' && (
            <Button
              label={tier === 'free' ? 'See Pro plans' : 'Renew Pro'}
              compact
              onPress={seePlans}
            />
          )}
        </Column>
        {hasOffers && tier === 'pro' && (
          <ListRow icon="swap-horizontal-outline" title="Change plan" onPress={seePlans} />
        )}
        {manage && (tier === 'pro' || remedy) && (
          <ListRow
            icon="card-outline"
            title={manage.label}
            detail="Cancel, or change how you pay"
            accessory={<Icon name="open-outline" size={18} color="muted" />}
            onPress={manage.onPress}
          />
        )}
        <ListRow
          icon="refresh-outline"
          title={restore.label}
          accessory={
            restore.busy ? (
              <ActivityIndicator aria-label="Restoring" color={colors.accent} />
            ) : undefined
          }
          detail={restore.disabled ? 'Waiting for your purchase to finish' : undefined}
          disabled={restore.busy || restore.disabled}
          onPress={restore.onPress}
        />
      </ListGroup>
      <PendingNotice />
      <StillRenewingNotice />
    </Section>
  );
}
