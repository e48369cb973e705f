import { SANDBOXES } from '../sandboxes/kinds';
import { resumePath, sandboxPath } from '../routes';
import { remainderOf } from '../wording';

export const START_QUESTION = 'What brings you to Bitcoin?';

/** The words for each of the paths in domain/learn/paths.js. */
export const PATH_DETAILS = {
  given: { answer: 'I was given some', icon: 'gift', title: 'Look after your first bitcoin' },
  buying: { answer: 'I want to buy', icon: 'cart', title: 'Buy with your eyes open' },
  holding: { answer: 'I already hold', icon: 'wallet', title: 'Hold it safely for years' },
  trading: { answer: 'I trade', icon: 'trending-up', title: 'Read charts and size risk' },
  curious: { answer: 'I’m curious', icon: 'bulb', title: 'See how Bitcoin works' },
};

const TASKS = {
  record: { title: 'Record what you hold', icon: 'create', href: '/transaction' },
  plan: { title: 'Draw up a buying plan', icon: 'repeat', href: '/plan' },
  backup: { title: 'Back up your Satlight records', icon: 'save', href: '/settings' },
  widget: { title: 'Add a widget to your Dashboard', icon: 'grid', href: '/', isTab: true },
  chart: { title: 'Look at today’s chart', icon: 'stats-chart', href: '/chart', doneOnVisit: true },
  ask: { title: 'Meet the assistant', icon: 'sparkles', href: '/ask', doneOnVisit: true },
  holders: {
    title: 'See who holds the most',
    icon: 'business',
    href: '/holdings',
    doneOnVisit: true,
  },
};

/** What a step is called, and where it leads. */
export function describeStep({ lesson, taskId }) {
  if (lesson) {
    return {
      title: lesson.title,
      icon: 'book',
      detail: `Lesson · ${remainderOf(lesson)}`,
      href: resumePath(lesson),
    };
  }
  if (TASKS[taskId]) return { ...TASKS[taskId], detail: 'In the app' };
  return { ...SANDBOXES[taskId], detail: 'Practice', href: sandboxPath(taskId) };
}
