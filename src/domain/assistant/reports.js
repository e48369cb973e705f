export const REPORT_KEPT_DAYS = 30;

export const REPORT_REASONS = {
  wrong: 'It’s wrong',
  unclear: 'It’s unclear or off the point',
  advice: 'It reads like financial advice',
  other: 'Something else',
};
