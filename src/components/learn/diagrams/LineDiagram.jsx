import { DotMark, LineMark, SERIES_TONES } from '@/components/charts';
import { AreaMark } from '@/components/charts/marks';

import { Plot, valueWriter } from './Plot';

/** `behind` is `{ values, draw(scales) }`: more marks, under the lines and on their scales. */
export function LineDiagram({ series, notes = [], behind, ...plot }) {
  const write = plot.write ?? valueWriter(plot);
  const [first] = series;
  const pinned = notes.map((note) => ({ ...note, value: first.values[note.at] }));
  const summaries = series.map(
    ({ name, values }) => `${name} goes from ${write(values[0])} to ${write(values.at(-1))}`,
  );

  return (
    <Plot
      {...plot}
      label={summaries.join('; ')}
      count={first.values.length}
      values={[...series, behind].flatMap((each) => each?.values ?? [])}
      write={write}
      notes={pinned}
      legend={series.map(({ name }, index) => ({ title: name, tone: SERIES_TONES[index] }))}
    >
      {(scales) => (
        <>
          {behind?.draw(scales)}
          {series.length === 1 && <AreaMark values={first.values} {...scales} />}
          {series.map(({ values }, index) => (
            <LineMark key={index} values={values} tone={SERIES_TONES[index]} {...scales} />
          ))}
          {pinned.map(({ at, value }, index) => (
            <DotMark key={index} x={scales.x(at)} y={scales.y(value)} />
          ))}
        </>
      )}
    </Plot>
  );
}
