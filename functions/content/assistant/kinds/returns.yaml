# How Bitcoin has done over a time, alone or against other assets.
cues:
  - (return|perform|performance|outperform|underperform|beat|beaten|gain|roi|ytd|change|grown|grow|moved|lost|percent|fared|winning|won)
  - (done|did|do|doing) (better|worse|well)
  - how (has|did|is|was|have|are) ... (done|do|doing|been)
  - (how (much|far|hard)|is|are|has|did|was) ... (up|down|<rise>|<fall>)
  - how was (the|this|last) (week|month|year)
unless:
  - (why|due in|how long|asu|fasb|act|mica|sec|hash rate|difficulty|fee|rsi|macd|ema|sentiment|address|flow|inflow|outflow|reward|subsidy|supply|transaction|volume|volatility|law|rule|mood|correlation|correlated|node|wallet)

phrases:
  against: [(versus|rank|compare|compared|against|or|than|relative)]
  race:
    - (better off|outperform|underperform|performance|performed|beating|beaten|(done|doing|did) (better|worse)|doing (against|versus|compared))
  since: [(since|ago|from)]
  today: [today]
  price:
    - (gold|silver|oil|eth|ether|ethereum|nasdaq|s and p) (price|trading at|at <end>)
    - price of (gold|silver|oil|eth|ether|ethereum)

wording:
  meaning:
    beginner: Pick other dates and the result can flip. The past does not tell you what comes next.
    intermediate: The result depends heavily on the start date, so try other ranges in [Compare](screen:compare). Read each return beside its worst [fall](topic:drawdown).
    advanced: These are dollar price returns from daily closes, with closed days carried forward and no dividends. They are not risk-adjusted, and are sensitive to the start date; [Compare](screen:compare) plots other ranges.

followUps: [Has bitcoin beaten gold this year?, How deep have past falls been?]

examples:
  - How has bitcoin done this year?
  - btc vs gold over the last 5 years
  - how much are we up this month
  - has gold beaten bitcoin lately
  - has gold done better than btc this month
  - is bitcoin ahead of gold this year
  - did gold do worse than bitcoin last year
  - who's winning this quarter, gold or btc
  - is it up on last month
  - how has it done since last week
  - a friend says he got wiped out in 2018, how far did it fall
