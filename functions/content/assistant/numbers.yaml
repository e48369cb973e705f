# How people write numbers in words.

counts:
  {
    one: 1,
    two: 2,
    three: 3,
    four: 4,
    five: 5,
    six: 6,
    seven: 7,
    eight: 8,
    nine: 9,
    ten: 10,
    eleven: 11,
    twelve: 12,
    thirteen: 13,
    fourteen: 14,
    fifteen: 15,
    sixteen: 16,
    seventeen: 17,
    eighteen: 18,
    nineteen: 19,
    twenty: 20,
    thirty: 30,
    forty: 40,
    fifty: 50,
    sixty: 60,
    seventy: 70,
    eighty: 80,
    ninety: 90,
  }

# How many of each make a whole.
parts: { half: 2, third: 3, quarter: 4, fifth: 5, tenth: 10, hundredth: 100, thousandth: 1000 }

sizes:
  {
    hundred: 1e2,
    k: 1e3,
    grand: 1e3,
    thousand: 1e3,
    lakh: 1e5,
    m: 1e6,
    mil: 1e6,
    million: 1e6,
    crore: 1e7,
    b: 1e9,
    bn: 1e9,
    billion: 1e9,
    t: 1e12,
    trillion: 1e12,
  }

# Each is replaced before a message is read.
idioms:
  double: 2x
  doubled: 2x
  doubles: 2x
  triples: 3x
  triple: 3x
  tripled: 3x
  quadruple: 4x
  quadruples: 4x
  if it halves: if it is halving 50%
  if it halved: if it is halving 50%
  if btc halves: if btc is halving 50%
  if btc halved: if btc is halving 50%
  if bitcoin halves: if bitcoin is halving 50%
  if bitcoin halved: if bitcoin is halving 50%
  price halves: price falls 50%
  price halved: price fell 50%
  the other half at: 100% at
  the other half for: 100% for
  christmas: 25 december
  xmas: 25 december
  for christmas: as a gift
  christmas present: present
  christmas gift: gift
  halloween: 31 october
  valentines day: 14 february
  valentine's day: 14 february
  christmas day: 25 december
  christmas eve: 24 december
  new years: 1 january
  new years day: 1 january
  new year's day: 1 january
  new years eve: 31 december
  new year's eve: 31 december
  millionaire: 1 million
  wholecoiner: 1 btc
  whole coiner: 1 btc
  a fiver: £5
  a tenner: £10
  a decade: 10 years
  every 2 weeks: fortnightly
  every two weeks: fortnightly
