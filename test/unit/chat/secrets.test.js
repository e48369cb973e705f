import { entropyToMnemonic } from '@scure/bip39';
import { wordlist as english } from '@scure/bip39/wordlists/english.js';
import { wordlist as japanese } from '@scure/bip39/wordlists/japanese.js';
import { wordlist as korean } from '@scure/bip39/wordlists/korean.js';
import { wordlist as chinese } from '@scure/bip39/wordlists/simplified-chinese.js';
import { wordlist as spanish } from '@scure/bip39/wordlists/spanish.js';
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';

import { findSecret, secretsAmong } from '../../../src/domain/assistant/secrets/findSecret.js';

const phrase = (seed, wordlist = english, bytes = 16) =>
  entropyToMnemonic(hash('sha256', String(seed), 'buffer').subarray(0, bytes), wordlist);

const swapLetters = (word) => word[0] + word[2] + word[1] + word.slice(3);

const WAYS_TO_TYPE = {
  'in a sentence': (words) => `my words are ${words.join(' ')} so is my wallet safe?`,
  'in capitals with commas': (words) => words.join(', ').toUpperCase(),
  'as a numbered list': (words) => words.map((word, at) => `${at + 1}. ${word}`).join('\n'),
  'numbered without spaces': (words) => words.map((word, at) => `${at + 1}${word}`).join(''),
  'with labels': (words) => words.map((word, at) => `word ${at + 1} is "${word}"`).join(' and '),
  'in two halves': (words) =>
    `the first six words are ${words.slice(0, 6).join(' ')} and the last six are ${words.slice(6).join(' ')}`,
  'in three rows': (words) =>
    [0, 4, 8]
      .map((at) => `on one row of my card it says ${words.slice(at, at + 4).join(' ')}`)
      .join('. '),
  'without spaces': (words) => words.join(''),
  'as four-letter stems': (words) => words.map((word) => word.slice(0, 4)).join('-'),
  'in the wrong order': (words) => words.reverse().join(' '),
  'with a word missing': (words) => `I lost one: ${words.slice(1).join(' ')}`,
  'with two words mistyped': (words) =>
    words.map((word, at) => (at % 6 === 2 ? swapLetters(word) : word)).join(' '),
};

for (const [way, type] of Object.entries(WAYS_TO_TYPE)) {
  test(`catches a recovery phrase typed ${way}`, () => {
    for (let seed = 0; seed < 100; seed++) {
      const text = type(phrase(seed).split(' '));
      assert.equal(findSecret(text), 'phrase', text);
    }
  });
}

test('catches 24 words, and phrases in other languages', () => {
  assert.equal(findSecret(phrase(1, english, 32)), 'phrase');
  for (const wordlist of [spanish, japanese, korean, chinese]) {
    assert.equal(findSecret(phrase(1, wordlist).normalize('NFC')), 'phrase');
  }
});

test('stops nearly every half of a phrase before it is sent', () => {
  const halves = Array.from({ length: 200 }, (_, seed) => phrase(seed).split(' ').slice(0, 6));
  for (const type of [(words) => words.join(' '), WAYS_TO_TYPE['in a sentence']]) {
    assert.ok(halves.filter((words) => findSecret(type(words)) === 'phrase').length >= 190);
  }
});

test('catches a phrase that earlier messages began, and names only those to be erased', () => {
  const innocent = 'How do I keep my recovery phrase safe?';
  for (let seed = 0; seed < 100; seed++) {
    const words = phrase(seed).split(' ');
    const [first, second, rest] = [0, 4, 8].map(
      (at) => `${words.slice(at, at + 4).join(' ')}, ok?`,
    );
    const earlier = [first, innocent, second];
    assert.equal(findSecret(rest, earlier), 'restOfPhrase', rest);
    assert.equal(findSecret(innocent, [first]), null);
    assert.deepEqual(secretsAmong(earlier, rest), [first, second]);
    assert.deepEqual(secretsAmong([...earlier, rest]), [first, second, rest]);
  }
});

test('catches ten words of which one comes twice', () => {
  const start = 'legal winner thank year wave';
  assert.equal(findSecret('sausage worth useful legal yellow', [start]), 'restOfPhrase');
});

const HEX = hash('sha256', 'an example');

test('catches private keys, even with a character missing', () => {
  for (const key of [
    '5HueCGU8rMjxEXxiPuD5BDku4MkFqeZyd4dZ1jvhTVqvbTLvyTJ',
    'p2wpkh:KwdMAjGmerYanjeui5SHS7JkmpZvVipYvB2LJGU1ZxJwYvP98617',
    'KwdMAjGmerYanjeui5SHS7JkmpZvVipYvB2LJGU1ZxJwYvP9861',
    'xprv9s21ZrQH143K3QTDL4LXw2F7HEK3wJUD2nW2nRk4stbPy6cq3jPPqjiChkVvvNKmPGJxWUtg6LnF5kejMRNNU3TGtRBeJgk33yuGBxrMPHi',
    `my private key 0x${HEX}`,
    `secret ${HEX.toUpperCase().match(/.{8}/g).join(' ')}`,
  ]) {
    assert.equal(findSecret(`Is ${key} safe?`), 'key', key);
  }
});

test('asks about hex that could be a key or a transaction id', () => {
  for (const text of [
    HEX,
    `Why is transaction ${HEX} still pending?`,
    `https://mempool.space/tx/${HEX}`,
  ]) {
    assert.equal(findSecret(text), 'possibleKey', text);
  }
  assert.equal(findSecret(`The transaction failed with key ${HEX}`), 'key');
});

test('lets ordinary sentences and public ids through', () => {
  for (const text of [
    'What is a recovery phrase, and should I ever share my private key?',
    'what will happen when you sell more coin before they can ever know',
    'Error: amount is below dust limit. What is dust?',
    'price market trade profit risk asset wealth',
    'Can you please explain how people safely store large amounts over many years without losing access?',
    'hardware wallet versus paper wallet versus exchange account security comparison please',
    'my husband told me never trust online exchange because people often lose money over time',
    'A coin costs $5, and 2 million exist. Each is then split into ten, and nothing else changes. What is the cap?',
    'Is the whole thing one long bubble? Supporters say that burst bubbles stay burst.',
    [
      'My uncle gave me a small metal card',
      'he said it was from a hardware wallet company',
      'his old laptop broke last winter',
      'I found one yellow paper inside',
      'should I order another safe device',
    ].join(`, and ${'honestly I am not sure what I should be doing with it, '.repeat(2)}but `),
    'Who owns 1A1zP1eP5QGefi2DMPTfTL5SLmv7DivfNa or bc1qar0srrr7xfkvy5l643lydnw9re59gtzzwf5mdq?',
  ]) {
    assert.equal(findSecret(text), null, text);
  }
});
