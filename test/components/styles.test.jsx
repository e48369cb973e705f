import { fireEvent, render, screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Button, Card } from '@/components/ui';
import { ThemeScope } from '@/theme/ThemeScope';
import { colors } from '@/theme/tokens';

import { phoneStyles } from './support/phoneStyles';

const STRING = /(lassName=)?(["'])([^"'\n]+)\2/g;

const phoneSources = ['app', 'src/components', 'src/theme']
  .flatMap((dir) => readdirSync(dir, { recursive: true }).map((file) => path.join(dir, file)))
  .filter((file) => /(?<!\.web)\.jsx?$/.test(file));

/** The words of each className, and of any other string that holds a class such as `bg-card`. */
const classesIn = (source) =>
  [...source.matchAll(STRING)].flatMap(([, attribute, , text]) => {
    const words = text.trim().split(/\s+/);
    const isClass = (word) => word.includes('-') && word in phoneStyles.rules;
    return attribute || words.some(isClass) ? words : [];
  });

const worksOnPhones = (name) => name in phoneStyles.rules && !phoneStyles.rules[name].warnings;

test('every class compiles to a style that a phone supports', () => {
  const used = phoneSources
    .flatMap((file) => classesIn(readFileSync(file, 'utf8')).map((name) => ({ name, file })))
    .filter(({ name }) => !name.startsWith('web:'));

  expect(used.length).toBeGreaterThan(1000);
  expect(used.filter(({ name }) => !worksOnPhones(name))).toEqual([]);
});

test('colours follow the scheme, and nothing is remounted when it changes', () => {
  const card = (scheme) => (
    <ThemeScope scheme={scheme}>
      <Card testID="card" />
    </ThemeScope>
  );
  render(card('light'));
  const first = screen.getByTestId('card');
  expect(first).toHaveStyle({ backgroundColor: colors.light.card, borderRadius: 18, padding: 16 });

  screen.rerender(card('dark'));
  expect(first).toHaveStyle({ backgroundColor: colors.dark.card });
});

test('a pressed control dims and shrinks', () => {
  render(<Button title="Save" />);
  fireEvent(screen.getByRole('button'), 'pressIn');

  // Outside the style, a transform would reach Android in a shape that it cannot read.
  expect(screen.getByRole('button').props.transform).toBeUndefined();
  expect(screen.getByRole('button').props.style).toMatchObject({
    opacity: expect.closeTo(0.85),
    transform: [{ scaleX: expect.closeTo(0.98) }, { scaleY: expect.closeTo(0.98) }],
  });
});
