import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { IconButton, Text } from '@/components/ui';
import { plainText } from '@/domain/reading/markdownText';
import { useToday } from '@/hooks/useClock';
import { useReadAloud } from '@/hooks/useReadAloud';
import { format } from '@/utils/format';

import { ReportSheet } from './ReportSheet';

const COPIED_MS = 2000;
const ENGINES = { builtin: 'built-in engine', model: 'AI model' };

function ReadAloudButton({ text }) {
  const { speaking, toggle } = useReadAloud(text);
  const look = speaking
    ? { icon: 'stop-circle', label: 'Stop reading', tone: 'brand', filled: true }
    : { icon: 'volume-medium', label: 'Read aloud' };
  return <IconButton variant="plain" {...look} onPress={toggle} />;
}

function CopyButton({ text }) {
  const [copied, setCopied] = useState(false);

  useEffect(() => {
    if (!copied) return undefined;
    const timer = setTimeout(() => setCopied(false), COPIED_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  const look = copied
    ? { icon: 'checkmark', label: 'Copied', tone: 'up' }
    : { icon: 'copy', label: 'Copy' };
  const copy = async () => setCopied(await setStringAsync(plainText(text)));
  return <IconButton variant="plain" {...look} onPress={copy} />;
}

function ReportButton({ answer }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="plain"
        icon="flag"
        label={answer.reported ? 'Reported' : 'Report'}
        filled={answer.reported}
        disabled={answer.reported}
        onPress={() => setOpen(true)}
      />
      {open && <ReportSheet answer={answer} onClose={() => setOpen(false)} />}
    </>
  );
}

export function AnswerFooter({ answer }) {
  // At midnight the time needs its day as well.
  useToday();
  const { level, engine, status, dataAsOf, text } = answer;
  const origin = [status === 'stopped' && 'Stopped', LEVEL_DETAILS[level].title, ENGINES[engine]];

  return (
    <View className="-mb-2 -mr-3.5 flex-row flex-wrap items-center justify-end">
      <View className="min-w-32 flex-1">
        <Text variant="caption" weight="bold">
          {origin.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="caption">
          {dataAsOf
            ? `Market data as of ${format.moment(dataAsOf)}`
            : 'No live price was available'}
        </Text>
      </View>
      <View className="flex-row">
        <ReadAloudButton text={text} />
        <CopyButton text={text} />
        <ReportButton answer={answer} />
      </View>
    </View>
  );
}
