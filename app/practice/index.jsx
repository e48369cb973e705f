export { ShelfScreen as default } from '@/components/learn/sandboxes/PracticeScreens';
