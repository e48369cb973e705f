# Someone asks about one halving, by its place or its year, or steps to the one before or after.
cues:
  - (when|date|day|year|block|height|reward|subsidy|what about|how long ago|how (long|many days) since|<start> and)
unless:
  - (before the|lower|higher|price|trading|worth|cost|close|how much was (bitcoin|it)|peak|top|will|final|ever|miner|hash rate|fee|why|happened (to|after))

phrases:
  halving: [halving]
  first: [(first|1 st|2012|earliest)]
  second: [(second|2 nd|2016)]
  third: [(third|3 rd|2020)]
  fourth: [(fourth|4 th|2024|last|latest|recent|previous)]
  before: [(before|previous|prior|earlier)]
  after: [(after|following)]
  detail: [(reward|subsidy|block|height|drop|fall|cut)]
  padding: [(happen|date|very|ever|most|come|came|time)]

followUps: [When is the next halving?, What is a market cycle?]

examples:
  - When was the last halving?
  - what block was the 2016 halving
