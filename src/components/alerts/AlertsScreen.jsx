import { describeAlert, describeFiring, describeRepeat } from '@satlight/core/alerts';
import { TIERS } from '@satlight/core/tiers';
import { useState } from 'react';
import { View } from 'react-native';

import { Header, OfflineNotice, Screen } from '@/components/shell';
import { openPath } from '@/components/shell/tabs';
import {
  Badge,
  Banner,
  Button,
  EmptyState,
  IconButton,
  Resource,
  Row,
  RowGroup,
  SectionTitle,
} from '@/components/ui';
import { HAS_PUSH, usePushSwitch } from '@/hooks/account/usePush';
import { useAlerts, useMarkRead, useRemoveAlert, useUnreadCount } from '@/hooks/alerts/useAlerts';
import { useTier } from '@/hooks/useTier';
import { format } from '@/utils/format';
import { openPaywall } from '@/utils/navigation';

import { ALERT_KINDS, proposeAlert } from './kinds';

const FIRST_ENTRIES = 3;

const STATUSES = {
  watching: {},
  resting: { note: 'Resting' },
  unchecked: { note: 'Can’t be checked now', tone: 'gold' },
  paused: { note: 'Paused', tone: 'gold', icon: 'pause' },
};

function Notices({ standing, sendsPush, refresh }) {
  const push = usePushSwitch();
  const canPush = HAS_PUSH && sendsPush;
  const some = (wanted) => standing.some(({ status }) => status === wanted);

  return (
    <>
      {some('unchecked') && (
        <Banner
          icon="warning"
          message="Some alerts can’t be checked just now. They’ll carry on when fresh figures are back."
        />
      )}
      {some('paused') && (
        <Banner
          icon="diamond"
          message={`The free plan runs your oldest ${TIERS.free.alerts} alerts.`}
        >
          <Button
            title="Go Premium"
            variant="link"
            size="small"
            onPress={() => openPaywall('alerts', refresh)}
          />
        </Banner>
      )}
      {!(canPush && push.on) && (
        <Banner
          icon="notifications-off"
          tone="brand"
          message="Alerts show only while Satlight is open."
        >
          {canPush && (
            <Button
              title="Notify me"
              variant="link"
              size="small"
              onPress={() => push.setOn(true)}
            />
          )}
        </Banner>
      )}
    </>
  );
}

function Inbox({ entries, unreadCount }) {
  const [isWhole, setWhole] = useState(false);
  const shown = isWhole ? entries : entries.slice(0, Math.max(FIRST_ENTRIES, unreadCount));

  return (
    <>
      <SectionTitle title="Inbox" note={unreadCount > 0 && `${unreadCount} new`} />
      <RowGroup>
        {shown.map((entry, place) => {
          const { title, body } = describeFiring(entry, format);
          const { icon, screen } = ALERT_KINDS[entry.alert.kind];
          return (
            <Row
              key={entry.id}
              icon={icon}
              title={title}
              detail={`${body}\n${format.moment(entry.firedAt)}`}
              trailing={place < unreadCount ? <Badge title="New" /> : undefined}
              onPress={() => openPath(screen)}
            />
          );
        })}
        {shown.length < entries.length && (
          <Button
            title={`Show all ${entries.length}`}
            variant="link"
            onPress={() => setWhole(true)}
          />
        )}
      </RowGroup>
    </>
  );
}

function AlertRow({ alert: { status, createdAt, firedAt, ...alert } }) {
  const { remove, removing } = useRemoveAlert();
  const { note, tone, icon = ALERT_KINDS[alert.kind].icon } = STATUSES[status];
  const title = describeAlert(alert, format);

  return (
    <View className="-mr-2 flex-row items-center">
      <Row
        icon={icon}
        tone={tone}
        title={title}
        detail={[note, describeRepeat(alert)].filter(Boolean).join(' · ')}
        trailing={false}
        className="flex-1"
        onPress={() => proposeAlert(alert)}
      />
      <IconButton
        icon="trash"
        variant="plain"
        label={`Remove: ${title}`}
        disabled={removing}
        onPress={() => remove(alert)}
      />
    </View>
  );
}

export function AlertsScreen() {
  const { standing, ...alerts } = useAlerts();
  const unreadCount = useUnreadCount();
  const { limits } = useTier();
  const inbox = alerts.data?.inbox ?? [];
  const isEmpty = standing.length + inbox.length === 0;
  const running = standing.filter(({ status }) => status !== 'paused');
  useMarkRead(inbox[0]?.id);

  return (
    <Screen
      header={<Header market title="Alerts" />}
      notices={<OfflineNotice message="You’re offline. Alerts that fire will wait here for you." />}
      footer={!isEmpty && <Button title="New alert" icon="add" onPress={() => proposeAlert()} />}
      onRefresh={alerts.refresh}
    >
      <Resource
        of={alerts}
        what="your alerts"
        empty={() =>
          isEmpty && (
            <EmptyState
              icon="notifications"
              title="Stop checking the price"
              message="Satlight can tell you about a price, a big move, low fees or a change of mood."
            >
              <Button title="Set your first alert" icon="add" onPress={() => proposeAlert()} />
            </EmptyState>
          )
        }
      >
        {({ sendsPush }) => (
          <>
            {standing.length > 0 && (
              <Notices standing={standing} sendsPush={sendsPush} refresh={alerts.refresh} />
            )}
            {inbox.length > 0 && <Inbox entries={inbox} unreadCount={unreadCount} />}
            <SectionTitle title="Watching" note={`${running.length} of ${limits.alerts}`} />
            <RowGroup>
              {standing.map((alert) => (
                <AlertRow key={alert.id} alert={alert} />
              ))}
              {standing.length === 0 && (
                <Row
                  icon="notifications-off"
                  tone="soft"
                  title="Nothing for now"
                  detail="Set a new alert to hear of the next move."
                />
              )}
            </RowGroup>
          </>
        )}
      </Resource>
    </Screen>
  );
}
