import { useContext, useState } from 'react';
import { View } from 'react-native';

import { Badge, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { useCramped } from '@/hooks/useCramped';
import { usePageTitle } from '@/hooks/usePageTitle';
import { IS_DEMO } from '@/hooks/useStatus';
import { goBack } from '@/utils/navigation';

import { Drawer } from './Drawer';
import { InTabsContext } from './tabs';

function MenuButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="menu" label="Menu" onPress={() => setOpen(true)} />
      {open && <Drawer onClose={() => setOpen(false)} />}
    </>
  );
}

const LEADING = {
  menu: MenuButton,
  back: ({ onPress }) => <IconButton icon="chevron-back" label="Back" onPress={onPress} />,
  close: ({ onPress }) => <IconButton icon="close" label="Close" onPress={onPress} />,
  none: () => null,
};

/** Marks simulated market figures. It draws nothing on live feeds. */
export function DemoPill() {
  return IS_DEMO ? <Badge title="Demo data" tone="gold" className="self-start" /> : null;
}

/**
 * A tab's header opens the menu and any other goes back, to `backTo` after a deep link.
 * `market` says that the screen shows market figures, `middle` replaces the title, and the
 * children are at most two actions. `onLeave` replaces going back, for Android's button too.
 * `pageTitle` names a browser's tab.
 */
export function Header({
  title,
  pageTitle = title,
  subtitle,
  onTitlePress,
  middle,
  leading,
  backTo,
  onLeave,
  market,
  children,
}) {
  usePageTitle(pageTitle);
  useBackButton(onLeave);
  const inTabs = useContext(InTabsContext);
  const Leading = LEADING[leading ?? (inTabs ? 'menu' : 'back')];
  // A tab's title is large already, and beside its actions it would break in mid-word.
  const fixedSize = useCramped() && inTabs;
  const heading = title && (
    <Text
      variant={inTabs ? 'title' : 'subtitle'}
      role="heading"
      numberOfLines={2}
      maxFontSizeMultiplier={fixedSize ? 1 : undefined}
      className="shrink"
    >
      {title}
    </Text>
  );

  return (
    <View className="min-h-12 flex-row items-center gap-2">
      <Leading onPress={onLeave ?? (() => goBack(backTo))} />
      <View className={leading === 'none' ? 'flex-1' : 'ml-1 flex-1'}>
        {middle}
        {onTitlePress ? (
          <Touchable
            className="-my-2 min-h-11 max-w-full flex-row items-center gap-2 self-start py-2"
            onPress={onTitlePress}
          >
            {heading}
            <Icon name="chevron-down" size={18} tone="soft" />
          </Touchable>
        ) : (
          heading
        )}
        {subtitle && <Text variant="detail">{subtitle}</Text>}
        {market && <DemoPill />}
      </View>
      {children}
    </View>
  );
}
