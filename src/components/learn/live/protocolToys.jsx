import { useState } from 'react';
import { View } from 'react-native';

import { Button, Field } from '@/components/ui';
import { hashOf } from '@/domain/learn/sandboxes/chain';
import { format } from '@/utils/format';

import { Verdict } from '../answering';
import { SplitDiagram } from '../diagrams/SplitDiagram';
import { Hash } from '../sandboxes/mining';
import { Slider } from '../Slider';

const CAPACITY_SATS = 100_000;
const PAYMENTS = [5000, 10_000, 20_000, 30_000, 50_000, 80_000];

export function HashCalculator() {
  const [text, setText] = useState('Hello');
  return (
    <>
      <Field
        label="Any text"
        value={text}
        maxLength={200}
        autoCorrect={false}
        onChangeText={setText}
      />
      <Hash hash={hashOf(text)} />
    </>
  );
}

export function ChannelBalance() {
  const [{ yours, refusal }, setChannel] = useState({ yours: CAPACITY_SATS });
  const [amount, setAmount] = useState(20_000);
  const side = (label, value) => ({ label, value, text: format.sats(value) });

  function move(by, reason) {
    const fits = yours + by >= 0 && yours + by <= CAPACITY_SATS;
    setChannel(fits ? { yours: yours + by } : { yours, refusal: reason });
  }

  return (
    <>
      <SplitDiagram
        parts={[side('You can send', yours), side('You can receive', CAPACITY_SATS - yours)]}
      />
      <Slider
        label="Payment"
        stops={PAYMENTS}
        value={amount}
        write={format.sats}
        onChange={setAmount}
      />
      <View className="flex-row gap-2">
        <Button
          repeatable
          title="Send"
          variant="quiet"
          className="flex-1"
          onPress={() => move(-amount, 'Your side holds too little.')}
        />
        <Button
          repeatable
          title="Receive"
          variant="quiet"
          className="flex-1"
          onPress={() => move(amount, 'The other side holds too little to pass to you.')}
        />
      </View>
      {refusal && <Verdict verdict="noted" title="The payment fails" message={refusal} />}
    </>
  );
}
