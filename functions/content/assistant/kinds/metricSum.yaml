# An indicator or ratio, worked out from two inputs that the question gives.
unless: [(why|mean|above|below|versus)]

phrases:
  mvrv: [mvrv + realised]
  realised-cap: [realised cap + realised price + <number> (coin|bitcoin)]
  nvt: [nvt + (volume|transfer|transaction|settled|on chain)]
  sopr: [sopr + (spent|sold|moved|spend)]
  macd: [macd + ema + 12 + 26]
  rsi: [rsi + gain ... <number> + loss]
  secondInputFirst:
    - realised ... ... (market (cap|value|price)|spot|trading)
    - realised ... <number> ... price (is|of|at|) <number>
    - (volume|transfer) ... ... cap
    - (bought|created|received|acquired|last moved) ... ... (spent|sold|moved|spend)
    - 26 ... ... 12
    - loss ... ... gain

followUps: [What is on-chain analysis?]

examples:
  - price 70k and realised price 50k, what is mvrv
  - nvt for a 1.2 trillion cap and 8 billion of daily volume
  - sopr of a coin bought at 40k and spent at 50k
  - ema12 is 61000 and ema26 is 60400, macd?
  - rsi when average gain is 300 and average loss is 100
