const EMULATOR_CHATTER =
  /Beginning execution|Finished "|Emulator Hub|reserved ports|Issues\? Report|drop support for Java|^\s*([│┌├└]|$)/;

/** Whether a line of the emulators' output is worth a developer's attention. */
export const isServerLog = (line) => !EMULATOR_CHATTER.test(line);
