import AsyncStorage from '@react-native-async-storage/async-storage';

const write = AsyncStorage.multiSet.getMockImplementation();
const remove = AsyncStorage.multiRemove.getMockImplementation();

const sizeOf = (rows) => Object.entries(rows).flat().join('').length;
const heldRows = () => AsyncStorage.__INTERNAL_MOCK_STORAGE__;

/** Awaits `check(key, text)` before each row. On iOS and the web, a batch is no transaction. */
const beforeEachWrite = (check) =>
  AsyncStorage.multiSet.mockImplementation(async (rows) => {
    for (const row of rows) {
      await check(...row);
      await write([row]);
    }
  });

let firstHeldWrite;

/** Makes AsyncStorage's stand-in slow, full or dead, until `mend`. */
export const disk = {
  mend() {
    AsyncStorage.multiSet.mockImplementation(write);
    AsyncStorage.multiRemove.mockImplementation(remove);
  },

  /** Returns a function that lets the writes go on. */
  holdWrites() {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    firstHeldWrite = new Promise((arrive) =>
      beforeEachWrite(() => {
        arrive();
        return released;
      }),
    );
    return release;
  },

  writeWaits: () => firstHeldWrite,

  leaveFree(characters) {
    const capacity = sizeOf(heldRows()) + characters;
    beforeEachWrite((key, text) => {
      if (sizeOf({ ...heldRows(), [key]: text }) > capacity) throw new Error('Full');
    });
  },

  /** Lets that many more writes and removals through. */
  cutPowerAfter(steps) {
    let left = steps;
    const step = () => {
      if (left-- <= 0) throw new Error('No power');
    };
    beforeEachWrite(step);
    AsyncStorage.multiRemove.mockImplementation(async (keys) => {
      step();
      await remove(keys);
    });
  },
};
