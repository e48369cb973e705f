import { clsx } from 'clsx';
import { useState } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollArea } from '@/components/ui';
import { layout } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Backdrop } from './Backdrop';
import { SaveNotice } from './Notices';
import { useBottomClearance } from './tabs';

const column = (wide) => clsx('w-full self-center px-4', !wide && 'max-w-reading');

/**
 * A page whose body lays itself out. The header, `notices` and `footer` stay put, clear of the
 * system's bars and the keyboard. It is a reading column unless `wide`.
 */
export function FixedScreen({ header, notices, footer, wide, children }) {
  const { top, left, right } = useSafeAreaInsets();
  const clearance = useBottomClearance();

  return (
    <Backdrop>
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <View className={clsx('gap-2 pb-2 pt-3', column(wide))}>
          {header}
          <SaveNotice />
          {notices}
        </View>
        <View className="flex-1">{children}</View>
        {footer && (
          <View className={clsx('gap-2 pt-2', column(wide))} style={{ paddingBottom: clearance }}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

function ScrollingScreen({
  as: Scroller,
  gap,
  header,
  notices,
  footer,
  wide,
  onRefresh,
  ...props
}) {
  const { colors } = useTheme();
  const clearance = useBottomClearance();
  const [refreshing, setRefreshing] = useState(false);

  const refresh = async () => {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  };

  return (
    <FixedScreen header={header} notices={notices} footer={footer} wide={wide}>
      <Scroller
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          gap,
          width: '100%',
          maxWidth: wide ? undefined : layout.readingWidth,
          alignSelf: 'center',
          paddingHorizontal: layout.margin,
          paddingTop: 4,
          paddingBottom: footer ? layout.gap : clearance,
        }}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={refreshing}
              onRefresh={refresh}
              tintColor={colors.brand}
              colors={[colors.brand]}
              progressBackgroundColor={colors.card}
            />
          )
        }
        {...props}
      />
    </FixedScreen>
  );
}

/** A page of cards that scrolls. Other props go to its ScrollView. */
export const Screen = (props) => <ScrollingScreen as={ScrollArea} gap={layout.gap} {...props} />;

/** A page that is one long list. Other props go to its FlatList. */
export const ListScreen = (props) => <ScrollingScreen as={FlatList} {...props} />;
