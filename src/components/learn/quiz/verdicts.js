export const VERDICT_ICONS = {
  open: { name: 'ellipse', tone: 'soft' },
  right: { name: 'checkmark-circle', tone: 'up', filled: true },
  wrong: { name: 'close-circle', tone: 'down', filled: true },
};
