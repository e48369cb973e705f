# Sats, bitcoin and money, at today's price or at one that the question gives.
cues:
  - (sats|satoshis) (per|to the) (dollar|buck|euro|pound|usd)
  - (tipped|gave|sent|paid) me <number> (sats|satoshis) + (am i|is that|what)
  - about (<number> (dollar|buck|euro|pound|quid)|$ <number>) (of it|worth|) <end>
  - (slice|fraction|piece|part|portion|share|percent|amount) of (a|one|) (bitcoin|coin)
  - (what|how) + <number> (sats|satoshis) + (that|those|this) (<end>|in|even|worth)
  - <number> (sats|satoshis|bitcoin) + (a lot|much <end>|what is <number>|at <number>|what is that)
  - (how (much|many)|worth|convert|value|fetch|sell for|equal|equivalent|get me|buy me|get for|cost)
  - (in|to|into|as) (sats|satoshis|satoshi|bitcoin|dollar|usd|euro|eur|pound|gbp|yen|jpy|cad|aud|chf|inr|rupee|fiat|cash|money|real money|buck|$)
  - <lead> (what is|what are|what about|) <number> (sats|satoshis|bitcoin) <end>
  - what (does|would|will|can|do) ... (get|buy)
  - <number> (sats|satoshis|bitcoin) (is|) (sats|satoshis|bitcoin|dollar|usd|euro|eur|pound|gbp|$) <end>
unless:
  - (when (was|did)|best way|fee (on|for)|tax|mine|mining|miner|send|sending|reward|pizza|energy|electricity|own at least|people|addresses|minimum|dust|stuck|pending|unconfirmed)

phrases:
  pizzas: [pizza + (worth|cost|be) (now|today)]
  worth: [(worth|value) (now|today|) <end>]
  fetches: [(fetch|sell for|what is that worth)]
  percentOf: [<number> percent of (<number>|<oneCoin>)]
  shortfall: [(how (much|many) more|left to|short of|still need)]
  hasCoins:
    - <number> (sats|satoshis|bitcoin) + (is that|what is that|what would|what does|is it)
    - what would (my|a|) <number> ... be
    - ($ <number>|<number> (dollar|buck|euro|quid|pound)) + (sats|satoshis) <end>
  oneSat:
    - (a|one|1|single) (sat|satoshi) (worth|in|cost)
    - how much is (a|one) (sat|satoshi)
    - (price|value) of (a|one) (sat|satoshi)
    - is (one|it|that) worth + (sat|sats|unit)
  oneOfMoney:
    - (sats|satoshis) (per|make a|make one|for a|to the|in a|to a|is a|for one|is one|does a|does one|can a) (dollar|buck|euro|pound|usd)
  inCoins: [<inCoins>, (sats|satoshis|bitcoin) (sats|satoshis|bitcoin) <end>]
  buysCoins:
    [<number> (get|buy), (get|buy) (for|with) <number>, <number> (in|to|worth of) (sats|bitcoin)]

wording:
  meaning:
    beginner: A [sat](topic:satoshi-unit) is the smallest piece of a bitcoin, as a cent is of a dollar. There are 100 million in one coin, so you never need to buy a whole one.
    intermediate: One bitcoin is 100,000,000 [sats](topic:satoshi-unit). A real trade comes out a little worse, after the exchange's [fee and spread](topic:trading-fees).
    advanced: 1 BTC = 100,000,000 [sats](topic:satoshi-unit), and amounts are rounded to a whole sat. Money values leave out [fees, spread](topic:trading-fees) and slippage.

followUps: [What is a sat?, What is the price right now?]

examples:
  - What is $50 in sats?
  - 0.015 btc to sats
  - how much is half a bitcoin in euros
  - what would 0.1 btc be worth at 200k
  - how many sats is $25
  - 50000 sats in dollars
  - whats 0.05 btc worth
  - how much btc can i get for 1k
  - a hundred bucks in bitcoin
  - i have 0.003 btc how much is that
  - if btc hits 250k what's 0.04 worth
  - how much would i need to buy 0.1 btc
