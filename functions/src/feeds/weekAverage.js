/** The mean of the last seven daily points. One day's hash rate is too noisy to quote. */
export function weekAverage(points) {
  const week = points.slice(-7);
  return week.reduce((sum, { value }) => sum + value, 0) / week.length;
}
