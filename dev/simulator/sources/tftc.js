import { utcDate } from '@satlight/core/time';
import { Router } from 'express';

export function tftc({ bitcoin, series, etfFlowsUpTo, lastWholeDay }) {
  function toDay({ day, netUsd, perFundUsd }) {
    const btcCloseUsd = bitcoin.closeOn(day);
    const totalBtc = series.etfTotalBtc.valueOn(day);
    return {
      date: utcDate(day),
      netFlowUsd: netUsd,
      vendorNetFlowUsd: netUsd,
      totalNetAssetsUsd: totalBtc ? Math.round(totalBtc * btcCloseUsd) : null,
      btcCloseUsd,
      perEtfUsd: perFundUsd,
    };
  }

  return Router().get('/bitcoin-etf-flows/data.json', (_req, res) => {
    const days = etfFlowsUpTo(lastWholeDay()).map(toDay);
    res.json({
      name: 'Simulated US spot Bitcoin ETF flows',
      license: 'https://creativecommons.org/licenses/by/4.0/',
      attribution: "Demo figures from Satlight's simulator",
      units: 'USD',
      updatedThrough: days.at(-1)?.date,
      days,
    });
  });
}
