# Any other question is answered from the nearest topic, if one is near enough.
phrases:
  liveReading: [(right now|today|current|currently|latest|atm)]
  # Metrics that Satlight explains but has no feed for.
  untracked:
    [
      (mvrv|sopr|nvt|realised (cap|price)|funding|open interest|dominance|difficulty|exchange (flow|reserve|balance|inflow|outflow)|liquidation|bollinger|capacity|long term holder|implied|premium|basis|correlation),
    ]
  # A question with one of these is about Bitcoin, even when no topic answers it.
  onSubject:
    [
      (bitcoin|crypto|cryptocurrency|blockchain|sats|satoshi|satoshis|wallet|mining|miner|halving|lightning|satlight|etf|utxo|mempool|node|seed phrase|coin|transaction|exchange|block),
    ]
  otherCoins:
    [
      (solana|sol|xrp|ripple|cardano|ada|dogecoin|doge|shiba|shib|pepe|litecoin|ltc|polkadot|avalanche|tron|bnb|chainlink|monero|polygon|uniswap|metamask|solidity),
    ]
  elsewhere:
    - (weather|recipe|cook|bake|dinner|restaurant|movie|film|song|lyrics|poem|haiku|joke|essay|homework|translate|horoscope|football|soccer|nba|nfl|world cup|super bowl|workout|diet|calories|headache|symptom|medicine|doctor|flight|hotel|holiday|vacation|itinerary|cover letter|resume|python|javascript|sql|excel|netflix|capital of|president of|girlfriend|boyfriend|dog|cat)
    - (apple|nvidia|nvda|amazon|google|microsoft|aapl|tsla|tesla|meta) (stock|shares|share price|earnings)

wording:
  untracked: I don't have a live figure for that, but I can explain it.
  otherCoins: I only cover Bitcoin, so I can't help with that coin. This is how other coins differ in general.
  nearest: "I'm not sure that I have an exact answer to that. This is the nearest thing I know:"
  unsure: I'm not sure what you mean, and I don't have a good answer to that. Try other words, or one of these topics.
  offTopic: I can't help with that, as I only cover Bitcoin. Ask me about its price, how it works, wallets, scams, charts or history.

# Offered when there is no topic to draw follow-ups from.
spareFollowUps: [What is Bitcoin?, What is the price right now?, How do I spot a scam?]

examples:
  - What is a UTXO?
  - can the 21 million limit be changed
