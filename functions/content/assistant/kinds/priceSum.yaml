# Percentage sums on the price: a move from here, the move to a price, the rise that undoes a fall.
unless:
  - how (much bitcoin|many sats) (would|do|should|must|will) i
  - (bought|entry|got in) + (at|price) <number>
  - (hash rate|difficulty|attack|why|(when|what|which) (did|was)|reward)

phrases:
  doubles: [(if|need) ... double]
  halves: [if (it|the price|bitcoin) halves]
  neededPrice: [(what|which) price, (price|bitcoin) (need|have|has) to (be|reach|hit)]
  result:
    - (what (price|is the price|would|will|is it|does|do i|is that|is left)|where|how much|be at|price after|<lead> what is (a|) <number> percent)
    - <number> (plus|minus|up|down) <number> percent
    - what if (it|the price|bitcoin) (halves|doubles)
    - if ... (halves|doubles) + what is my
  recovery: [(break even|recover|get back|back to even|make it back|regain|rise after)]
  fall: [(<fall>|down|halves|below|lose|lost|loss|off|minus)]
  rise: [(<rise>|up|above|gain|plus)]
  distance:
    - (percent|how (much|far)) + (<rise>|<fall>|up|down|gain|move|change|away|from|need|increase)
    - (percent|roi|return|drawdown) + <number> ... (now|to|into|became|worth|low|trough|bottom) ... <number>
  inTurn: [percent ... (then|followed by|and|after that) ... <number> percent]
  fallsFirst: [(<fall>|down|lose|lost) ... ... (<rise>|up|gain)]
  partOf:
    [
      <number> percent (of|tax on) (my|a|) <number> (dollar|euro|pound|) (portfolio|savings|salary|gain|profit|is|<end>),
    ]
  marketCap: [market cap]

wording:
  compounding: The moves do not simply add up, because the second starts from where the first ended.
  noForecast: This is only arithmetic, and not a forecast.
  recovery: The rise has to be bigger than the [fall](topic:drawdown), because it starts from a smaller amount.

followUps: [How deep have past falls been?, What is the price right now?]

examples:
  - what's the price after a 20% drop
  - down 60%, what gain do I need to break even
  - how much does it have to rise to reach 100k
  - up 50% then down 50%, where does $1000 end up
  - my 300 turned into 450, what percent is that
  - if it drops 30% from here whats the price
  - market cap if btc hits 500k
  - i have 0.4 btc, what if it halves
  - if it doubles what is my 600 worth
  - i invested 900 and it is up 15%, what do i have
  - my 250 is down 10%, how much is left
