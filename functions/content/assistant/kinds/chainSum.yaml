# Sums on Bitcoin's own schedule: blocks as time, coins as a share of the supply, the reward as money.
phrases:
  duration: [how (long|many (minutes|hours|days|weeks|years)), in (minutes|hours|days|weeks|time)]
  share: [(percent|share|fraction|portion) of + (supply|21000000|all bitcoin|all the bitcoin|total)]
  rewardWorth:
    - (reward|subsidy|issuance|miners (earn|make|get)) + (worth|in (dollars|usd|euros|pounds|money|fiat)|(dollar|usd) value|at spot|at (today|the current|current|this) price)

examples:
  - how long is 1000 blocks
  - what percent of the supply is 1 btc
  - what is the block reward worth in dollars
