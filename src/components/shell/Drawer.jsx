import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LEVEL_DETAILS } from '@/components/preferences/levels';
import {
  Appear,
  Badge,
  GradientFill,
  Icon,
  IconButton,
  Logo,
  Overlay,
  Row,
  RowGroup,
  Text,
} from '@/components/ui';
import { useUnreadCount } from '@/hooks/alerts/useAlerts';
import { useSettings } from '@/hooks/useSettings';
import { useTier } from '@/hooks/useTier';

const WIDTH = 320;
const PANEL = { flex: 1, width: '86%' };

function UnreadAlerts() {
  const count = useUnreadCount();
  return count > 0 ? (
    <Badge title={`${count} new`} />
  ) : (
    <Icon name="chevron-forward" size={18} tone="soft" />
  );
}

const LINKS = [
  { href: '/brief', icon: 'sunny', title: 'Your brief', detail: 'Since you last looked' },
  {
    href: '/alerts',
    icon: 'notifications',
    title: 'Alerts',
    detail: 'Prices, fees and the mood',
    trailing: <UnreadAlerts />,
  },
  { href: '/news', icon: 'newspaper', title: 'News', detail: 'ETFs, law, institutions' },
  { href: '/holdings', icon: 'earth', title: 'Holdings', detail: 'Countries and companies' },
  { href: '/settings', icon: 'settings', title: 'Settings', detail: 'Level, currency, your data' },
];

const PLANS = {
  free: { name: 'Free plan', title: 'Go Premium', detail: 'Lift the free limits' },
  premium: { name: 'Premium', title: 'Satlight Premium', detail: 'Your subscription' },
};

export function Drawer({ onClose }) {
  const insets = useSafeAreaInsets();
  // On its side, a phone has its notch here.
  const paddingLeft = insets.left + 20;
  const { level } = useSettings();
  const { name: planName, ...plan } = PLANS[useTier().tier];
  const links = [...LINKS, { href: '/paywall', icon: 'diamond', tone: 'gold', ...plan }];

  const open = (href) => {
    onClose();
    router.navigate(href);
  };

  return (
    <Overlay label="Menu" onClose={onClose}>
      <Appear fromX={-120} fromY={0} style={{ ...PANEL, maxWidth: WIDTH + insets.left }}>
        <View className="flex-1 overflow-hidden rounded-r-sheet bg-background">
          <View
            className="bg-featureInk pb-6 pr-2"
            style={{ paddingLeft, paddingTop: insets.top + 24 }}
          >
            <GradientFill name="feature" />
            <View className="mb-3 flex-row justify-between">
              <Logo size={56} />
              <IconButton
                icon="close"
                label="Close"
                variant="plain"
                tone="onFeature"
                onPress={onClose}
              />
            </View>
            <Text variant="title" tone="onFeature">
              Satlight
            </Text>
            <Text variant="detail" tone="onFeatureSoft">
              {LEVEL_DETAILS[level].title} · {planName}
            </Text>
          </View>
          <ScrollView
            contentContainerClassName="grow justify-between gap-4 pr-5 pt-2"
            contentContainerStyle={{ paddingLeft, paddingBottom: insets.bottom + 24 }}
          >
            <RowGroup bare>
              {links.map(({ href, ...row }) => (
                <Row key={href} {...row} onPress={() => open(href)} />
              ))}
            </RowGroup>
            <View className="flex-row items-center gap-2">
              <Icon name="lock-closed" size={14} tone="soft" />
              <Text variant="caption" className="flex-1">
                Your portfolio stays on this device.
              </Text>
            </View>
          </ScrollView>
        </View>
      </Appear>
    </Overlay>
  );
}
