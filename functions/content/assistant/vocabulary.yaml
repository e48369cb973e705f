# How typed words become search terms. Questions and topics go through the same steps.

# Short forms and slang, each replaced by the plain wording on its left.
rewrites:
  air gapped: airgapped, airgap
  about: abt, bout
  address: addy, addys, addr, addrs
  all time high: ath, aths
  and: n, &
  anyone: any1
  are: r
  are not: arent
  at: '@'
  average: avg
  because: cuz, coz, cos, bc
  before: b4
  bitcoin: btc, btcs, xbt, bitcoins, bit coin, the corn, corn, ₿
  blockchain: block chain
  break even: breakeven
  can not: cant, cannot
  change: chg
  come on: cmon
  confirmations: confs, conf
  could not: couldnt
  developers: devs, dev
  did not: didnt
  difference: diff
  do not: dont
  do not know: dunno, idk
  does: dose
  dogecoin: doge
  2 of 3: 2 of3
  3 of 5: 3 of5
  does not: doesnt
  explain simply: eli5, like i am 5, like im 5, like im five
  give me: gimme
  going to: gonna
  government: govt, gov, govts
  has not: hasnt
  hash rate: hashrate, hashpower, hash power, hashing power
  have not: havent
  have to: gotta
  how: hw
  how is: hows
  histogram: histo, hist
  hours: hrs, hr
  i am: im
  i have: ive
  internet: wifi
  it: the stuff
  leverage: lev
  are my own: are mine
  is my own: is mine
  5 pounds: a fiver
  10 pounds: a tenner
  sitting at: sat at
  is not: isnt, aint
  market: mkt
  market cap: mcap, marketcap, mkt cap
  message: msg, dm, dms, dmd, dmed
  minutes: mins
  months: mos
  nobody: no one, noone
  on chain: onchain
  people: ppl
  percent: '%, per cent, pct, percentage'
  please: pls, plz
  price: px, prise
  profit and loss: pnl, p & l, p l
  right now: rn, at the moment, at the mo, at the minute, at present
  s and p: s & p, sp500, spx, snp
  should: shud, shld
  should not: shouldnt
  someone: somebody, some1
  something: smth
  that is: thats
  there is: theres
  they are: theyre
  through: thru
  today: this arvo, this afternoon, this evening, 2day, tdy
  tomorrow: tmrw, tmr, tmrow, 2moro
  transaction: tx, txs, txn, txns
  until: til, till
  versus: vs, v
  want to: wanna
  was not: wasnt
  week: wk
  what: wat, wut, wht, wot, wtf
  what is: whats, wats, wots, wuts, whts
  when: wen
  when is: whens
  where is: wheres
  who is: whos
  why: y
  why does: whys
  1 year: 1 y
  1 year ago: this time last year
  2 years: 2 y
  3 years: 3 y
  4 years: 4 y
  5 years: 5 y
  10 years: 10 y
  yes or no: y n
  will not: wont
  with: w
  would not: wouldnt
  years: yrs, yr
  you: u, ya
  you are: youre
  your: ur
  adviser: advisor
  centralised: centralized
  centralisation: centralization
  decentralised: decentralized
  decentralisation: decentralization
  capitalisation: capitalization
  realised: realized
  unrealised: unrealized
  authorised: authorized
  reorganisation: reorganization
  25 december: christmas day, christmas, xmas
  31 december: new years eve
  1 january: new years day, new years
  31 october: halloween
  14 february: valentines day
  '2': two
  '3': three
  '4': four
  '5': five
  '6': six
  '7': seven
  '8': eight
  '9': nine
  '10': ten
  '12': twelve
  '15': fifteen
  '20': twenty
  '21': twenty one
  '24': twenty four
  '25': twenty five
  '30': thirty
  '40': forty
  '50': fifty

# Words that stemming would confuse with others, as "news" with "new".
unstemmed: aed, news, settings, lately, cons, dating, influencer, security, scammed, futures, options, shares, custody, ordinals, satoshis, fidelity, university, liquidity, community, general, generation, animal, customer, customs, accounting, positive, useful, us, has, his, was, does, this, its

# Words that say nothing about the subject.
fillers: >-
  a, an, the, i, me, my, we, our, you, your, it, its, they, them, their, he, she, him, his, her, this,
  that, these, those, there, here, is, are, am, was, were, be, been, being, do, does, did, doing, have,
  has, had, can, could, would, will, shall, should, may, might, must, of, to, in, on, at, for, from, by,
  with, about, as, into, onto, and, or, but, so, if, then, than, what, how, which, just, really,
  actually, even, also, please, tell, explain, define, definition, describe, mean, meaning, know,
  understand, thing, stuff, like, some, any, get, got, gets, getting, exactly, basically, simply,
  hey, hi, hello, yo, gm, ok, okay, thanks, lol, bro, mate, guys, um, well, kind of, sort of, supposed,
  anyway, though, tho, again, very, quite, going, not, one, ones, heard, wondering, curious, question,
  quick question, keep hearing, keep seeing, keep talking about, keeps talking about, talking about,
  deal with, in simple terms, so much, meant by, on earth, reckon, coworker, my nan, my dad, my mum, my mom, my mate, asked me, did not know, thrown around, seen, thought, mechanics, translate, like i am, sorry, if dumb, dumb question, stupid question, noob, newbie, new to this, new here, no clue, no idea, going on about, my friend said, my friend says, my friend told, my brother, my sister, my nephew, my son, someone told me, i read, i saw, everyone says, people say, they say, confused, apparently, break down, eli, plain english, in depth, technically, precisely, exact,
  in simple words, itself, each other, kinda, anyone know, in plain english, walk me through, help me understand, at all, tbh, yeah,
  whole thing, all about, stand for, stands for, honestly, literally, because, such, something,
  my uncle, my aunt, my grandad, my neighbour, my colleague, my flatmate, my barber, my teacher, guy at work,
  a podcast, was asking, wants to know, came across, banging on about, settle a bet, out of curiosity,
  briefly, in short, in a sentence, in 2 sentences, in one line, short version, summarise, summarize, tldr,
  normal english, normal words, for dummies, remind me, btw, wait so, oops, finally,
  why does it matter, why does that matter, why is it important, why is that important, why should i care

# Each line is one idea. Any of its phrases finds all the others.
synonyms:
  - when, what year, what date, which year, what day, date
  - how many, how much
  - how long, how fast, how quickly, how soon
  - why, how come, the point of, reason, purpose
  - seed, recovery phrase, seed phrase, seed words, recovery words, backup words, backup phrase, secret phrase, secret words, mnemonic, 12 words, 24 words, 12 random words, my words
  - transaction, payment, transfer
  - send, sent
  - pay, paid
  - buy, bought, purchase
  - sell, sold
  - lose, lost, misplace
  - forget, forgot, forgotten
  - steal, stole, stolen, theft, rob, robbed, thief, thieves
  - hold, held
  - give, gave, given
  - make, made
  - take, took, taken
  - find, found
  - keep, kept
  - write, wrote, written
  - spend, spent
  - choose, chose, chosen, pick
  - break, broke, broken, crack
  - freeze, froze, frozen
  - say, said, says, told
  - go, went, goes
  - die, dies, died, death, pass away, passed away
  - fall, fell, fallen, drop, decline, go down, goes down, went down, decrease
  - rise, rose, risen, go up, goes up, went up, increase, climb
  - crash, plunge, tank, plummet
  - collapse, bankrupt, bankruptcy, go bust, goes bust, went bust, insolvent, go under, goes under, went under, implode, blow up, blew up
  - create, invent, creator, inventor, founder
  - start, begin, began, launch, go live, went live, came out, come out
  - mine, miner
  - big, large, huge
  - biggest, largest
  - bigger, larger
  - small, tiny, little
  - max, maximum
  - min, minimum, smallest
  - fast, quick, instant
  - safe, safety, safely, safer, safest
  - risk, risky, dangerous, danger, unsafe
  - downside, the catch, a catch, cons, drawback, disadvantage, tradeoff, trade off, harm
  - electricity, energy, electric
  - environment, planet, climate, environmental
  - anonymous, anonymity, anonymously, untraceable
  - trace, traceable
  - illegal, unlawful, against the law
  - ban, outlaw, prohibit, crackdown
  - reverse, undo, undone, reversible, chargeback
  - pending, unconfirmed, not confirming, not confirmed, not it confirming
  - verify, validate, verification
  - multiple, several, more than one, more then one
  - versus, difference between, compared to, compared with, differ from, different from, difference
  - usa, us, u s, united states, america, american
  - eu, europe, european, european union
  - uk, britain, united kingdom, british
  - china, chinese
  - company, firm, corporation, corporate, business
  - country, nation
  - shop, merchant, retailer
  - phone, mobile, iphone, smartphone, android
  - computer, pc, laptop, desktop
  - photo, screenshot, picture, pic
  - cloud, icloud, google drive, dropbox
  - backup, back up
  - scam, scammed, scammer, fraud, fraudster, con artist
  - criminal, crime
  - hack, hacker
  - stock, equities, stock market
  - strategy, microstrategy, mstr
  - predict, forecast, prediction
  - calculate, worked out, work out, computed, formula, calculation, calc
  - volatile, volatility, swing, fluctuate
  - withdraw, withdrawal, withdrew
  - recover, recovery, restore
  - approve, approval
  - expensive, pricey, costly
  - control, in charge, govern
  - sats, in satoshis, a satoshi
  - satoshi, satoshis
  - zero, to 0
  - run, ran
  - prevent, what stops, is stopping, is to stop, keeps from
  - scarce, scarcity, shortage
  - divide, divisible, chop
  - fake, counterfeit, forge
  - shut down, switch off, switch it off, turn off, turn it off, shut it down
  - benefit, advantage, pros
  - japan, japanese, tokyo
  - typo, mistype, misspell
  - child, kid
  - jail, prison
  - 2fa, 2 factor authentication, 2 factor, 2 fa
  - multisig, multi sig, multisignature, multi signature
  - white paper, whitepaper
  - reorg, reorganisation
  - timelock, time lock
  - coinjoin, coin join
  - stablecoin, stable coin
  - altcoin, alt coin, alts, shitcoin
  - gox, mt gox, mtgox, mount gox
  - dca, dollar cost averaging, dcaing
  - pow, proof of work
  - rbf, replace by fee
  - cpfp, child pays for parent
  - ibd, initial block download, sync, synchronise
  - rsi, relative strength index, relative strength
  - ethereum, eth, ether
  - crypto, cryptocurrency
  - covid, coronavirus, pandemic
  - fed, federal reserve
  - fee rate, feerate
