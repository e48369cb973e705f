import { readFileSync } from 'node:fs';
import { StyleSheet } from 'react-native';

const [, ROLES] = /type Role =([^;]+)/.exec(
  readFileSync(require.resolve('react-native/Libraries/Components/View/ViewAccessibility'), 'utf8'),
);

const hasNoSize = (value) => typeof value === 'number' && !Number.isFinite(value);
const isFlag = (value) => typeof (value ?? false) === 'boolean';

// A browser shrugs each of these off. A phone crashes, or draws the view without its style.
const CHECKS = {
  'a string outside a Text': ({ type, children }) =>
    type !== 'Text' && children.some((child) => typeof child === 'string'),
  'a className that was not applied': ({ props }) => Boolean(props.className),
  'a transform outside the style': ({ props }) =>
    props.transform && !Array.isArray(props.transform),
  'an unknown role': ({ props: { role } }) => role && !ROLES.includes(`'${role}'`),
  'a state that is not true or false': ({ props: { accessibilityState = {} } }) =>
    !Object.values(accessibilityState).every(isFlag),
  'a number that is not finite': ({ props }) =>
    [props, props.accessibilityValue, StyleSheet.flatten(props.style)]
      .flatMap((values) => Object.values(values ?? {}).flat())
      .some(hasNoSize),
  'a broken path': ({ props: { d = '' } }) => /NaN|Infinity|undefined/.test(d),
};

const ownersOf = (view) => (view ? [...ownersOf(view.parent), view.type.name] : []).filter(Boolean);

export const nativeFaults = (views) =>
  Object.entries(CHECKS).flatMap(([fault, isFaulty]) =>
    views.filter(isFaulty).map((view) => `${ownersOf(view).slice(-6).join(' > ')} has ${fault}`),
  );
