import { describeAlert, describeRepeat } from '@satlight/core/alerts';
import { SENTIMENT_BANDS } from '@satlight/core/sentiment';
import { View } from 'react-native';

import { AgeNotices, Header, LeaveGuard, Screen } from '@/components/shell';
import {
  AsOf,
  Banner,
  Button,
  Card,
  Chip,
  ChipRow,
  Field,
  FieldError,
  Segmented,
  Text,
} from '@/components/ui';
import { useAlertForm } from '@/hooks/alerts/useAlertForm';
import { format } from '@/utils/format';

import { ALERT_KINDS } from './kinds';

const PRICE_STEPS = [-10, -5, 5, 10];

const BAND_CHOICES = SENTIMENT_BANDS.map(({ label }) => ({ value: label, title: label }));
const RESTS = [
  { value: null, title: 'Once' },
  { value: 1, title: 'Hourly' },
  { value: 24, title: 'Daily' },
  { value: 168, title: 'Weekly' },
];

function KindChoice({ chosen, onChange }) {
  return (
    <ChipRow role="radiogroup" aria-label="What to watch">
      {Object.entries(ALERT_KINDS).map(([kind, { title, icon }]) => (
        <Chip
          key={kind}
          title={title}
          icon={icon}
          role="radio"
          selected={kind === chosen}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChipRow>
  );
}

function Labelled({ label, children }) {
  return (
    <View className="gap-1.5">
      <Text variant="detail" weight="bold" tone="ink">
        {label}
      </Text>
      {children}
    </View>
  );
}

function PriceSteps({ price, onChoose }) {
  return (
    <ChipRow className="-my-1">
      {PRICE_STEPS.map((step) => (
        <Chip
          key={step}
          title={format.percent(step, { decimals: 0, signed: true })}
          onPress={() => onChoose(Number((price * (1 + step / 100)).toPrecision(3)))}
        />
      ))}
    </ChipRow>
  );
}

export function AlertFormScreen({ params }) {
  const form = useAlertForm(params);
  const { draft, alert, now, change } = form;
  const {
    label,
    unit = draft.kind === 'price' && draft.currency,
    directions,
    about,
    sayNow,
  } = ALERT_KINDS[draft.kind];

  return (
    <Screen
      header={
        <Header
          market
          title={params.id ? 'Change alert' : 'New alert'}
          leading="close"
          backTo="/alerts"
        />
      }
      notices={<AgeNotices message="You’re offline. Reconnect to set an alert." />}
      footer={
        <>
          <FieldError message={form.error} />
          <Button
            title="Set alert"
            icon="notifications"
            loading={form.saving}
            onPress={form.submit}
          />
        </>
      }
    >
      <Card variant="feature" className="gap-1">
        <Text variant="eyebrow" tone="onFeatureSoft">
          Tell me when
        </Text>
        <Text variant="title" tone="onFeature">
          {alert ? describeAlert(alert, format) : ALERT_KINDS[draft.kind].unfinished}
        </Text>
        {now !== null && (
          <Text variant="detail" tone="onFeatureSoft" figure>
            {sayNow(now, draft)}
          </Text>
        )}
        {form.oldFeed && <AsOf resource={form.oldFeed} />}
      </Card>
      <KindChoice chosen={draft.kind} onChange={form.setKind} />
      {about && <Text variant="detail">{about}</Text>}
      {label && (
        <Field
          label={label}
          inputMode="decimal"
          maxLength={24}
          trailing={
            unit && (
              <Text variant="detail" weight="bold" className="pr-3">
                {unit}
              </Text>
            )
          }
          value={draft.text}
          error={form.fieldError}
          onChangeText={form.type}
          onSubmitEditing={form.submit}
        />
      )}
      {draft.kind === 'price' && now !== null && (
        <PriceSteps price={now} onChoose={form.setNumber} />
      )}
      {draft.kind === 'sentiment' && (
        <Labelled label="Mood">
          <Segmented
            label="Mood"
            options={BAND_CHOICES}
            value={draft.band}
            onChange={(band) => change({ band })}
          />
        </Labelled>
      )}
      {directions && (
        <Segmented
          even
          label="Direction"
          options={directions}
          value={draft.direction}
          onChange={(direction) => change({ direction })}
        />
      )}
      {form.isMetAlready && (
        <Banner icon="flash" message="That’s already true, so it would fire at once." />
      )}
      <Labelled label="How often">
        <Segmented
          even
          label="How often"
          options={RESTS}
          value={draft.restHours}
          onChange={(restHours) => change({ restHours })}
        />
        <Text variant="detail">
          {draft.restHours
            ? `${describeRepeat(draft)}, for as long as it’s true.`
            : 'It fires one time, and then makes room for another.'}
        </Text>
      </Labelled>
      <LeaveGuard unsaved={form.unsaved} />
    </Screen>
  );
}
