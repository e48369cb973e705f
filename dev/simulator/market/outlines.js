// Rough outlines of the other daily series, for their seeded walks to pass through.
import { isWeekday } from '../time.js';

/** Landmarks on 1 January of 2011 and then of every `step` years. */
const every = (step, values) =>
  Object.fromEntries(values.map((value, index) => [`${2011 + index * step}-01-01`, value]));

const US_HOLIDAYS = ['01-01', '06-19', '07-04', '12-25'];
const isUsTradingDay = (day) =>
  isWeekday(day) && !US_HOLIDAYS.includes(new Date(day).toISOString().slice(5, 10));

const asset = (volatility, isOpen, values) => ({ volatility, isOpen, landmarks: every(1, values) });

export const SERIES = {
  gold: asset(
    0.009,
    isWeekday,
    [
      1410, 1570, 1670, 1210, 1190, 1060, 1150, 1300, 1280, 1520, 1900, 1820, 1820, 2060, 2620,
      4320, 4400,
    ],
  ),
  silver: asset(
    0.017,
    isWeekday,
    [31, 28, 30, 19.5, 15.7, 13.8, 16, 17, 15.5, 18, 26, 23, 24, 24, 29, 70, 61],
  ),
  sp500: asset(
    0.008,
    isUsTradingDay,
    [
      1260, 1260, 1430, 1850, 2060, 2040, 2240, 2670, 2510, 3230, 3760, 4770, 3840, 4770, 5880,
      6850, 7600,
    ],
  ),
  nasdaq: asset(
    0.01,
    isUsTradingDay,
    [
      2650, 2610, 3020, 4180, 4740, 5010, 5380, 6900, 6640, 8970, 12900, 15600, 10500, 15000, 19300,
      23200, 26000,
    ],
  ),
  oil: {
    oddDays: { '2020-04-17': 18.31, '2020-04-20': -36.98, '2020-04-21': 8.91 },
    ...asset(
      0.02,
      isUsTradingDay,
      [91, 99, 92, 98, 53, 37, 54, 60, 45, 61, 48, 75, 80, 72, 72, 57, 82],
    ),
  },

  hashRateEhs: {
    volatility: 0.055,
    persistence: 0.3,
    landmarks: every(
      1,
      [1e-7, 9e-6, 2e-5, 0.01, 0.3, 0.75, 2.4, 15, 41, 100, 145, 175, 260, 510, 790, 1040, 1060],
    ),
  },
  addresses: {
    volatility: 0.06,
    persistence: 0.4,
    landmarks: every(2, [900, 35000, 190000, 480000, 430000, 850000, 650000, 550000, 520000]),
  },
  etfTotalBtc: {
    volatility: 0.0018,
    isOpen: isUsTradingDay,
    landmarks: {
      '2024-01-10': 620000,
      '2024-03-28': 835000,
      '2024-10-01': 925000,
      '2024-12-31': 1120000,
      '2025-10-06': 1350000,
      '2026-07-01': 1210000,
      '2026-10-09': 1290000,
    },
  },
};

/** Units for a dollar in 2011, 2015, 2019, 2023 and 2027. */
const DOLLAR_RATES = {
  AED: [3.6725],
  ARS: [3.97, 8.5, 37.7, 177, 1600],
  AUD: [0.98, 1.22, 1.42, 1.47, 1.45],
  BRL: [1.66, 2.66, 3.88, 5.29, 5.2],
  CAD: [1, 1.16, 1.36, 1.35, 1.38],
  CHF: [0.93, 0.99, 0.98, 0.92, 0.8],
  CNY: [6.6, 6.2, 6.88, 6.9, 6.85],
  CZK: [18.7, 22.9, 22.4, 22.6, 20.8],
  DKK: [5.58, 6.15, 6.52, 6.95, 6.4],
  EUR: [0.75, 0.83, 0.87, 0.93, 0.86],
  GBP: [0.64, 0.64, 0.78, 0.83, 0.745],
  HKD: [7.8],
  HUF: [208, 261, 280, 373, 325],
  IDR: [9000, 12400, 14400, 15600, 17000],
  ILS: [3.55, 3.9, 3.74, 3.52, 3.2],
  INR: [44.7, 63, 69.6, 82.7, 93],
  ISK: [115, 127, 116, 142, 125],
  JPY: [81, 120, 110, 131, 156],
  KRW: [1130, 1090, 1120, 1260, 1480],
  MXN: [12.3, 14.7, 19.6, 19.5, 17.6],
  MYR: [3.08, 3.5, 4.13, 4.4, 4.05],
  NGN: [152, 183, 363, 460, 1400],
  NOK: [5.8, 7.45, 8.65, 9.8, 9.9],
  NZD: [1.29, 1.28, 1.49, 1.57, 1.72],
  PHP: [43.8, 44.7, 52.5, 55.7, 59],
  PLN: [2.96, 3.54, 3.75, 4.38, 3.62],
  RON: [3.2, 3.7, 4.07, 4.63, 4.36],
  SEK: [6.7, 7.8, 8.9, 10.4, 9.3],
  SGD: [1.28, 1.33, 1.36, 1.34, 1.28],
  THB: [30, 32.9, 32.3, 34.6, 32],
  TRY: [1.54, 2.33, 5.3, 18.7, 48],
  ZAR: [6.6, 11.6, 14.4, 17, 16.6],
};

/** Frankfurter's second version has these, and its fall-backs do not. */
export const UNKNOWN_TO_ECB = ['AED', 'ARS', 'NGN'];

export const CURRENCIES = Object.fromEntries(
  Object.entries(DOLLAR_RATES).map(([code, rates]) => {
    const isPegged = rates.length === 1;
    return [
      code,
      { volatility: isPegged ? 0 : 0.004, isOpen: isWeekday, landmarks: every(4, rates) },
    ];
  }),
);
