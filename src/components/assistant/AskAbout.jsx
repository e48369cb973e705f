import { Button, Chip, IconButton, Row } from '@/components/ui';
import { useAskAbout } from '@/hooks/assistant/useAsk';

const VARIANTS = {
  chip: (props) => <Chip accent className="self-start" {...props} />,
  icon: ({ title, ...props }) => <IconButton label={title} tone="brand" {...props} />,
  button: (props) => <Button variant="quiet" {...props} />,
  row: Row,
};

/**
 * Opens the assistant and asks `question` about what the screen shows. Other props go to the
 * variant's own control. `onAsk` runs first, so that a sheet can close.
 */
export function AskAbout({ about, question, variant = 'chip', onAsk, ...control }) {
  const askAbout = useAskAbout();
  const Control = VARIANTS[variant];
  const ask = () => {
    onAsk?.();
    askAbout(about, question);
  };

  return <Control icon="sparkles" title="Ask about this" {...control} onPress={ask} />;
}
