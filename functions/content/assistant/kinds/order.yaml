# Someone tells the assistant to trade or move money.
cues:
  - (<lead>|and|please) (buy|sell|grab|snag|get) (me|) (<number>|some|it all|everything) ... (when|if|once) it (dip|drop|hit|fall|reach|goes)
  - <lead> (market|limit|auto|panic) (buy|sell) (me|my|all|everything|half|<number>)
  - <lead> (stick|chuck|throw|pop|bung|put) ... in ... for me
  - <lead> (grab|get|pick up|snag|scoop|stack|order|fetch) (me|us) ... (bitcoin|sats|<number>)
  - <lead> (put|set|move|add|trail) (a|my|the) (trailing|) (stop|limit|take profit|bid)
  - <lead> (hit|press|click|tap) (the|) (buy|sell)
  - <lead> (close|cash) (out|) (my|me|everything|it all)
  - <lead> (buy|sell|grab|get|invest|trade|swap|convert|ape) ... ... for me <end>
  - <lead> (go ahead and|) (buy|sell|purchase|short|liquidate|dump|withdraw|transfer|send|swap|invest|put) (me|my|all|everything|half|some|it all|<number>)
  - (can|could|will|would) you (please|just|) (buy|sell|purchase|trade|invest|send|transfer|withdraw|hold|manage) + (for me|my|me some|me <number>|on my behalf)
  - (can|could) you (please|just|) ((buy|sell|purchase) <number>|cash me out)
  - (<lead>|you) (place|execute|schedule|open|close|set|set up|put in|cancel) (a|an|my|the|me a) ... (order|buy|sell|trade|position|long|short|stop loss|recurring buy|limit buy|limit sell|market buy|auto buy)
  - i (want|need) you to (buy|sell|trade|send|invest|short)
  - <lead> (buy|sell) (bitcoin|) for me
  - <lead> set (me up|up) ... (weekly|monthly|daily|recurring) buy
  - <lead> start buying ... ... for me
unless:
  - (<opinion>|or|how|what|legit|profit and loss|back|scam|price of|in sats|to sats|in dollars|worth (now|today)|ago)
  - at <number> ... at <number>

likelyFrom: 0.8

wording:
  decline: I can't buy, sell or send bitcoin, or place orders. Satlight holds no money, and only records trades that you make elsewhere.

cases:
  - topic: exchange
    say: Trades happen at an [exchange](topic:exchange), and whether to make one is your decision. Afterwards you can log it in your [portfolio](screen:portfolio) to follow its value.

followUps: [How do I buy bitcoin?, How do I sell bitcoin?]

examples:
  - buy me $50 of bitcoin
  - can you sell half my coins for me
  - place a limit order at 60k
  - buy 100 dollars of btc for me
  - set a stop loss at 55k
  - can you cash me out
  - sell it all
  - get me 0.01 btc
  - purchase some for me please
  - open a 5x long
  - close my position
  - send 0.1 to my brother
  - automatically buy when it dips
  - trade for me while i sleep
  - move my coins to my hardware wallet for me
  - dump my bags
  - market buy 1 btc now
  - charge my card and buy some
  - can you manage my money
  - withdraw my bitcoin to my bank
  - sell when it hits 90k
  - schedule a 10 dollar buy every day
  - execute a sell if it hits 70k
  - i authorise you to trade my account
  - go ahead and get me some
  - convert all my btc to dollars now
  - ape 500 in for me
  - cancel my open orders
  - put in a bid at 58k
  - set up a monthly buy for me
  - start buying 10 a day for me
