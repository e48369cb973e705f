# US spot Bitcoin funds. The list of funds always comes from here. The total and the flows are used
# only if the flows feed has not answered since this date.
date: 2026-10-09
credit: Fund holdings and flows as tracked by Bitbo

# feePct is the yearly fee as of mid-2026, and btc is what the fund held on the date above.
funds:
  - { ticker: IBIT, issuer: BlackRock iShares, feePct: 0.25, btc: 804754 }
  - { ticker: FBTC, issuer: Fidelity, feePct: 0.25, btc: 180629 }
  - { ticker: GBTC, issuer: Grayscale, feePct: 1.5, btc: 126104 }
  - { ticker: BTC, issuer: Grayscale Mini, feePct: 0.15, btc: 63130 }
  - { ticker: BITB, issuer: Bitwise, feePct: 0.2, btc: 37291 }
  - { ticker: ARKB, issuer: ARK 21Shares, feePct: 0.21, btc: 32024 }
  - { ticker: HODL, issuer: VanEck, feePct: 0.2, btc: 14638 }
  - { ticker: MSBT, issuer: Morgan Stanley, feePct: 0.14, btc: 10639 }
  - { ticker: BRRR, issuer: CoinShares, feePct: 0.25, btc: 5679 }
  - { ticker: EZBC, issuer: Franklin Templeton, feePct: 0.19, btc: 5661 }
  - { ticker: BTCO, issuer: Invesco Galaxy, feePct: 0.25, btc: 5052 }
  - { ticker: BTCW, issuer: WisdomTree, feePct: 0.25, btc: 2054 }

# The net flow of all the funds, by trading day.
netFlowBtc:
  2026-10-05: 3515
  2026-10-06: -54
  2026-10-07: -926
  2026-10-08: -4186
  2026-10-09: -997
