// The assistant on top of the screen that was asked about, so that Back returns there.
export { AssistantScreen as default } from '@/components/assistant/AssistantScreen';
