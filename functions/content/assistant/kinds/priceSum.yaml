# Percentage sums on the price: a move from here, the move to a price, the rise that undoes a fall.
unless:
  - (bought|entry|got in) + (at|price) <number>
  - (hash rate|difficulty|attack|why|(when|what|which) (did|was)|reward)

phrases:
  doubles: [(if|need) ... double]
  halves: [if (it|the price|bitcoin) halves]
  neededPrice: [(what|which) price, (price|bitcoin) (need|have|has) to (be|reach|hit)]
  short: [short]
  result:
    - (what (price|is the price|would|will|is it|does|do i|is that|is left)|where|how much|be at|price after|<lead> what is (a|) <number> percent)
  recovery: [(break even|breakeven|recover|get back|back to even|make it back|regain|rise after)]
  fall: [(<fall>|down|halves|below|lose|lost|loss|off)]
  rise: [(<rise>|up|above|gain)]
  distance:
    [(percent|how (much|far)) + (<rise>|<fall>|up|down|gain|move|change|away|from|need|increase)]
  marketCap: [market cap]
  liquidation: [(liquidation|liquidated|liq|wiped)]

wording:
  noForecast: This is only arithmetic, and not a forecast.
  recovery: The rise has to be bigger than the [fall](topic:drawdown), because it starts from a smaller amount.
  liquidation: In practice [liquidation](topic:liquidation) comes a little sooner, because the exchange keeps a maintenance margin and charges fees.

followUps: [How deep have past falls been?, What is the price right now?]

examples:
  - what's the price after a 20% drop
  - down 60%, what gain do I need to break even
  - how much does it have to rise to reach 100k
  - liquidation price for a 10x long from 60000
  - if it drops 30% from here whats the price
  - market cap if btc hits 500k
