# Any other question is answered from the nearest topic, if one is near enough.
phrases:
  liveReading: [(right now|today|current|currently|latest|atm)]
  # Metrics that Satlight explains but has no feed for.
  untracked:
    [
      (mvrv|sopr|nvt|realised (cap|price)|funding|open interest|dominance|difficulty|exchange (flow|reserve|balance|inflow|outflow)|liquidation|bollinger|capacity|long term holder|implied|premium|basis|correlation),
    ]
  otherCoins:
    [
      (solana|sol|xrp|ripple|cardano|ada|dogecoin|doge|shiba|shib|pepe|litecoin|ltc|polkadot|avalanche|tron|bnb|chainlink|monero|polygon|uniswap|metamask|solidity),
    ]

wording:
  untracked: I don't have a live figure for that, but I can explain it.
  otherCoins: I only cover Bitcoin, so I can't help with that coin. This is how other coins differ in general.
  nearest: "I'm not sure that I have an exact answer to that. This is the nearest thing I know:"
  unsure: I'm not sure what you mean, and I don't have a good answer to that. Try other words, or one of these topics.
  guess: 'I only cover Bitcoin, and I am not sure that this is what you mean. If it is:'

# Offered when there is no topic to draw follow-ups from.
spareFollowUps: [What is Bitcoin?, What is the price right now?, How do I spot a scam?]

examples:
  - What is a UTXO?
  - can the 21 million limit be changed
