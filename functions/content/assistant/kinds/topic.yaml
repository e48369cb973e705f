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
  - my friend said i need a cold wallet whats that
  - sent btc an hour ago and my friend still doesnt have it
  - my brother says bitcoin is anonymous, is he right
  - someone told me there will only be 21 million, true?
  - a guy at work said mining wastes energy
  - my dad says it's backed by nothing
  - someone on reddit said to run a node, why
  - my friend wants to send me bitcoin, what does he need
  - my cousin told me to get a hardware wallet, what does it do
  - saw a video that said the halving cuts the reward
  - my wallet says the fee is high, why
  - the exchange says my withdrawal needs 3 confirmations
  - the app asked me to write down 12 words
  - the exchange wants my id, is that normal
  - my sister asked me what a blockchain is
  - people on twitter keep saying hodl
  - they say the etf holds real coins, does it
  - i want to send some to my mum, how
  - my teacher said satoshi is unknown
  - i read that tesla sold, is that true
  - should i use a hardware wallet
  - should i write my seed on paper or metal
  - should i use a new address each time
  - should i run a node
  - will the blockchain get too big
  - will quantum computers break it
  - what will miners earn after 2140
  - my wallet shows a different address today
