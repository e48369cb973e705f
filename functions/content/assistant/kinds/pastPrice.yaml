# The price on a date, over a month or year, or at an event.
cues:
  - (price|cost|worth|trading|trade|close|closing|open|value|going for)
  - what did (it|bitcoin) (reach|hit|get to)
  - (we|it|bitcoin) (higher|lower|above|below) (now|) (than|where)
  - (how much|what|where) was (a|one|1|) (bitcoin|it|coin)
  - (how (high|low|cheap|expensive)|<peak>|<trough>)
unless:
  - (why|trough|when did ... (start|open|launch)|what did the price do|name for|hash rate|difficulty|fee|mvrv|rsi|how long|how many days|days (from|between|after)|reward|pizza|dominance|inflation)
  - how (do|can) i
  - how did ... affect

phrases:
  range: [(price|range|trading)]

wording:
  meaning:
    beginner: Bitcoin trades all day and night. A day's close is just its last price before midnight, world time (UTC).
    intermediate: Closes are taken at midnight UTC on one exchange, so other sources can differ a little.
    advanced: These are daily UTC candles from one exchange. Intraday extremes differ by venue, and can fall on another day than the extreme close.

followUps: [What is the all-time high?, How has bitcoin done this year?]

examples:
  - What did it cost on 1 March 2020?
  - btc price 5 years ago
  - lowest price in 2022
  - what was it worth when ftx collapsed
  - price on christmas 2020
  - how much was one coin 10 yrs ago
  - what did bitcoin close at end of 2019
  - how low did it go in 2018
