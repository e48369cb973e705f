# Any other question is answered from the nearest topic, if one is near enough.
phrases:
  liveReading: [(now|today|current|currently|latest|atm)]
  sum:
    [
      (what|how (much|many|long|big)|calculate|compute|work out|total|difference|expected|implied|new|next|minus|plus|divided),
    ]
  # Metrics that Satlight explains but has no feed for.
  untracked:
    - (mvrv|sopr|nvt|realised (cap|price)|funding|open interest|dominance|difficulty|exchange (flow|reserve|balance|inflow|outflow)|liquidation|bollinger|capacity|long term holder|implied|premium|basis|correlation)
  otherCoins:
    - (solana|sol|xrp|ripple|cardano|ada|dogecoin|doge|shiba|shib|pepe|litecoin|ltc|polkadot|avalanche|tron|bnb|chainlink|monero|polygon|uniswap|metamask|solidity|(eth|ethereum) (gas|staking))

wording:
  untracked: I don't have a live figure for that, but I can explain it.
  unworked: I'm not sure how to work out that sum, but this may help.
  otherCoins: I only cover Bitcoin, so I can't help with that coin. This is how other coins differ in general.
  nearest: I'm not sure that I've understood, but this may help.
  unsure: I'm not sure what you mean, and I only cover Bitcoin. Try other words, or one of these topics.
  guess: I only cover Bitcoin, so I'm not sure that this is what you mean.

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
  - ok so my nephew keeps going on about bitcoin and i have no clue what it is
  - sorry if this is dumb but where do the coins actually come from
  - i got a new phone, how do i get my bitcoin on it
  - i sent 0.2 and the explorer shows more than that going out, why
  - my app shows a loss but i never sold, is that money gone
  - i only have 20 quid, can i still get some or do i need a whole one
  - does the plan in this app buy for me with my card
  - i keep hearing about short squeezes, how does that work
  - so if i lose my phone is all my money just gone
  - i bought some last week and now i want to move it to my own wallet, how
  - if someone had loads of mining power could they take my coins
  - strategy has never sold any right
  - tesla sold everything didnt they
  - i have 3 wallets and they all show different fees, how come
  - my wallet says dust limit and wont let me send
  - when i sell part of my stack how is my profit worked out
  - if i buy at two different prices what is my cost
  - i put in a limit order yesterday and it still hasnt filled
  - im in the uk, do i pay tax when i sell
  - whats stopping me from sending the same coin to 2 people
  - everyone keeps saying fud and fomo and i dont get it
  - my mate runs a node, does he get paid for that
  - i'm writing a report and need to know how difficulty adjusts
  - can you walk me through what happens after i press send
  - if i hold the etf do i actually own any coins
  - i read that miners sell all their rewards, why
  - just bought a hardware wallet, what do i do first
  - i dont get why anyone would pay that much for a number on a screen
  - what does it mean when people say they are long or short
  - is bitcoin safe? im new
  - im new to all this, is it secure
  - my wife set up her own wallet, can we both use one phrase
  - my friend paid me back in bitcoin, where does it show up
  - can part of my wage be paid in btc
  - my barber takes bitcoin, how do i pay him
  - a podcast mentioned taproot, what is it
  - my uncle reckons governments will ban it
  - my teacher says it's only used by criminals
  - my flatmate mines at home, does that make money
  - guy on youtube said the coin supply can be changed
  - my colleague lost his hardware wallet, is it gone
  - i'm thinking about how fees work, who sets them
  - i'm 70 and new to this, what is a wallet
  - got my first 50 dollars of btc, how do i keep it safe
  - i've decided to buy, what are the steps
  - i want to sell some, how does the money reach my bank
  - what do i give someone so they can pay me
  - exchange asked for a selfie, why
  - my wallet wants me to confirm the words it just showed
  - why would anyone short it
  - why do traders move their stop to break even
  - what do people mean by taking profit
  - how do traders use the 200 day
  - what happens to my long if funding goes negative
  - how do i read a candle with a long wick
  - why did people sell in 2022
  - how long did it take to recover after 2018
  - did it come back after the china ban
  - what happened to the price after past halvings
  - will my payment arrive if i close the app
  - will my old address still work next year
  - when will the last coin be mined
  - is it ok to keep my words in a drawer
  - is it ok to leave coins on coinbase
  - metal or paper for the backup
  - legacy or segwit address, which do i pick
  - what's the difference between buying and mining
  - do i get keys with an etf
  - does the app buy for me
  - can i give some to my nephew as a present
  - my payment has been pending all day, what can i do
  - sent with a tiny fee by mistake, now what
  - can the tax man see my wallet
  - who was behind it
  - did anyone go to jail
  - is he still alive
  - what came after that
  - how does that compare
  - guy on tiktok says the government made bitcoin, true?
  - someone on twitter says miners can change the rules
  - a man at the pub told me it's illegal here
  - lady at the bank said bitcoin isn't protected, what does she mean
  - my friend on discord says lightning is a different coin
  - an influencer said etfs don't hold real coins
  - can i find the name and number of whoever owns an address
  - the exchange emailed that my deposit is waiting for confirmations
  - my son set up a node, what does it do
  - a customer wants to pay me in bitcoin, how do i take it
  - my friend sent it an hour ago and it says pending
  - the app says i need to back up my wallet, how
  - my wallet shows a balance but won't send the full amount
  - the exchange charges a fee to withdraw, is that normal
  - i found my old wallet from 2015, how do i open it
  - what's the story behind the word hodl
  - tell me the gox story
  - where should i keep my backup
  - how often should i check my hardware wallet
  - what should i look for in a wallet
  - could someone just make a copy of the software
  - was there a time it was worth only cents
  - it says pending in my wallet, what do i do now
  - i'm waiting on a deposit, what's holding up the transaction
  - if i don't touch my wallet for 20 years is it still there
  - if i forget about my coins for a few years will anything happen to the wallet
  - my app shows an unrealised gain, what does that mean for me
  - it says cost basis next to my total, what's that
  - i just got my first wallet and it gave me 12 words, now what
  - i've had it on an exchange for a year, how do i withdraw to my own wallet
  - i'm moving house, how do i keep my seed backup safe
  - i'm going abroad next month, will my wallet work there
  - i'm getting a new laptop, do i lose my wallet
  - i want to send my brother 50 dollars of bitcoin, what do i need from him
  - i paid a shop and they say it needs a confirmation
  - i sent some to myself and the fee was huge, why
  - my balance went down after i sent a little, where's the change
  - my wallet has two addresses, which one is mine
  - i can see my transaction on a website, can everyone
  - i'm nervous about pressing send, what should i check on the address
  - i wrote my words on paper, is that backup enough
  - i have three small utxos, how do i merge them
  - my channel got force closed, when do i get my sats
  - my node has been syncing for 3 days, normal?
  - i'm doing a school project on mining, how does it work
  - i'm explaining the halving to my mum, help me out
  - i'm 15, am i old enough to buy bitcoin
  - i'm a nurse not a techie, what's a blockchain
  - i'm totally lost, what is a private key
  - i feel dumb asking but what's a sat
  - i keep seeing hodl everywhere, am i missing something
  - my husband says there's a limit on how many bitcoin exist
  - my son says miners get paid in new coins, is he right
  - my neighbour says he lost his coins on mt gox, what was that
  - my friend had money on ftx, what happened to them
  - my dad thinks bitcoin is a bubble like tulips
  - my boss says quantum computers will kill bitcoin
  - my mate got liquidated, what does that mean
  - my sister says she's stacking sats, what's she on about
  - i hear that whales move the market
  - he told me to dyor, what's that
  - she said her wallet is cold, meaning?
  - they keep saying not your keys, what are they getting at
  - i read the government holds loads of bitcoin, how did they get it
  - i heard someone threw away a hard drive of bitcoin
  - i saw a bitcoin atm at the shop, how does it work
  - my broker lists ibit, what is it
  - my exchange offers 10x, how does leverage work
  - my stop loss filled lower than i set, why
  - my chart has a wiggly line called macd, what is it for
  - i sold some last year, do i owe tax
  - i got paid in bitcoin for a job, is that taxed
  - if i die tomorrow how do my kids get my bitcoin
  - if i buy 20 dollars of bitcoin do i own a piece of one
  - if i send on a sunday does the payment wait till monday
  - if my house burns down with the hardware wallet in it, then what
  - if the power goes out for a month is my bitcoin gone
  - list every halving so far
  - which years had a halving
  - give me the history of the block size war
  - give me the short version of how lightning works
  - give me an example of a soft fork
  - my aunt calls bitcoin a pyramid scheme, is she right
  - my dad says miners waste power, is he right
  - a colleague insists bitcoin can be hacked, is he right
