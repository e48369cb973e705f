/** A node:test reporter that writes `[{ file, name, outcome }]` as JSON. */
export default async function* outcomes(events) {
  const results = [];
  for await (const { type, data } of events) {
    const note = (outcome) => results.push({ file: data.file, name: data.name, outcome });
    if (type === 'test:pass' && (data.skip || data.todo)) note('skipped');
    else if (type === 'test:pass' && data.details.type !== 'suite') note('passed');
    else if (type === 'test:fail' && data.details.error.failureType !== 'subtestsFailed')
      note('failed');
  }
  yield JSON.stringify(results);
}
