import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { RestoreButton } from '@/components/backup/Restore';
import {
  COMMON_CURRENCIES,
  currencyLabel,
  deviceCurrency,
} from '@/components/preferences/currencies';
import { CurrencySheet } from '@/components/preferences/CurrencySheet';
import { LevelChoices } from '@/components/preferences/LevelChoices';
import { Screen } from '@/components/shell';
import { Button, Chip, ChipRow, Logo, SectionTitle, Text, Touchable } from '@/components/ui';
import { useDeletionOffers } from '@/hooks/account/useAccount';
import { useCramped } from '@/hooks/useCramped';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useSettings } from '@/hooks/useSettings';

function CurrencyChips({ value, onChange }) {
  const [searching, setSearching] = useState(false);
  const codes = [...new Set([deviceCurrency(), ...COMMON_CURRENCIES, value])];

  return (
    <ChipRow role="radiogroup" aria-label="Your currency">
      {codes.map((code) => (
        <Chip
          key={code}
          role="radio"
          title={currencyLabel(code)}
          selected={code === value}
          onPress={() => onChange(code)}
        />
      ))}
      <Chip title="More" label="More currencies" icon="search" onPress={() => setSearching(true)} />
      <CurrencySheet
        visible={searching}
        value={value}
        onChange={onChange}
        onClose={() => setSearching(false)}
      />
    </ChipRow>
  );
}

function SignInLink({ signedIn }) {
  const cramped = useCramped(380);
  if (signedIn)
    return (
      <Text variant="detail" className="py-3 text-center">
        You’re signed in.
      </Text>
    );
  return (
    <Touchable className="min-h-11 justify-center" onPress={() => router.navigate('/sign-in')}>
      <Text variant="detail" className="text-center">
        {!cramped && 'No account needed. '}
        <Text variant="detail" weight="bold" tone="brand">
          Sign in
        </Text>
      </Text>
    </Touchable>
  );
}

export function Onboarding() {
  usePageTitle('Welcome');
  useDeletionOffers();
  const settings = useSettings();
  const [level, setLevel] = useState(settings.level);
  const [currency, setCurrency] = useState(deviceCurrency);

  return (
    <Screen
      footer={
        <View className="gap-1">
          <Button
            title="Get started"
            iconAfter="arrow-forward"
            onPress={() => settings.change({ level, currency, onboarded: true })}
          />
          <View className="flex-row flex-wrap items-center justify-center gap-x-5">
            <SignInLink signedIn={settings.userId !== null} />
            <RestoreButton size="small" />
          </View>
        </View>
      }
    >
      <View className="items-center gap-2 pb-3 pt-6">
        <Logo size={76} />
        <Text variant="heading" role="heading" className="mt-2 text-center">
          Bitcoin, made clear
        </Text>
        <Text tone="soft" className="max-w-[310px] text-center">
          Prices, answers and lessons that meet you where you are.
        </Text>
      </View>
      <SectionTitle title="How well do you know Bitcoin?" />
      <LevelChoices value={level} onChange={setLevel} />
      <View className="mt-2 gap-1.5">
        <SectionTitle title="Show prices in" />
        <CurrencyChips value={currency} onChange={setCurrency} />
      </View>
    </Screen>
  );
}
