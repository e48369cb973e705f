/** Returns a function that takes a stream's next bytes and gives the lines they complete, parsed. */
export function createLineParser() {
  const decoder = new TextDecoder();
  let unfinished = '';

  return (bytes) => {
    const lines = (unfinished + decoder.decode(bytes, { stream: true })).split('\n');
    unfinished = lines.pop();
    return lines.filter((line) => line.trim()).map((line) => JSON.parse(line));
  };
}
