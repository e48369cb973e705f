import { AssistantScreen } from '@/components/assistant/AssistantScreen';

/** The assistant on top of the screen that was asked about, so that Back returns there. */
export default function Ask() {
  return <AssistantScreen isStacked />;
}
