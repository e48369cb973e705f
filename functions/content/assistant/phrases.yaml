# A cue is a phrase that marks a kind of question. It is matched after vocabulary.yaml's rewrites
# and after stemming, so write "what is" for "what's", and "buy" also finds "buying".
#
#   (a|b|)           a, b or nothing           ...       up to five other words
#   a + b            both, in any order        <word>    any one word
#   <start>, <end>   the ends of the question  <number>  any number
#   <name>           any phrase of the set with that name below

sets:
  # Grammar
  filler: so, ok, okay, hey, hi, hello, gm, yo, and, but, also, well, then, please, hmm, wait, now, cool, thanks, lol, honestly, just
  lead: <start> (<filler>|) (<filler>|)
  auxiliary: is, are, am, was, were, do, does, did, can, could, will, would, should, shall, has, have, must
  questionWord: what, why, how, when, where, who, which
  request: explain, tell me, give me, show me, define, describe, compare
  opensAQuestion: <lead> (<questionWord>|<auxiliary>|<request>)
  yesOrNo: <lead> <auxiliary>, <lead> if ... ... <auxiliary> (i|it|they|my|that|someone|anyone|the|we|you|people), (right|yeah|correct|true|normal|safe|legit|ok|same thing) <end>
  asksOpenly: <lead> (<questionWord>|<request>)
  eitherOr: or, versus
  negation: not, never, no, without
  pointsBack: it, its, that, this, they, them, their, those, these, he, him, his, one, there
  whatAbout: <lead> (and|what about|how about|same for)
  hasAVerb: <auxiliary>
  whyAlone: <lead> (why|how come|any reason) (is that|not|though|) <end>
  me: i, my, me, we, our, mine
  explanation: mean, explain, define, definition, why, how (does|do|is|are) ... (work|calculated|computed|measured|estimated|used|worked|made|built|set|decided), how (do|does|should|would|can), how to, formula, interpret, understand, supposed to, stand for, difference, what happens, what if, matter, reliable, useful, good for, used for, affect, cause, tell me about, what is a, what is an, what (does|do|can) ... (tell|show) (me|you|us)

  # The sort of answer that a question wants.
  wantsADate: when (<auxiliary>|<end>), (what|which) (year|date|day|month), date
  wantsAReason: why, how come, the point, purpose, reason, cause
  wantsAContrast: versus, differ, compare
  wantsAPerson: who
  wantsANumber: how (many|much|big|far|often|high|low|fast)

  # A question with one of these is about Bitcoin, even when no topic answers it.
  onlyOurs: bitcoin, crypto, cryptocurrency, blockchain, on chain, sats, satoshi, satoshis, halving, satlight, utxo, mempool, seed phrase
  # These have everyday meanings too.
  onSubject: <onlyOurs>, etf, wallet, miner, pool, lightning, node, coin, transaction, exchange, block, fee, hash

  # Time
  now: now, 24 h, today, tonight, current, latest, live, these days, this morning, lately, atm, so far, recently, nowadays, this week, at <end>, check <end>, update, sitting, reading <end>, looking, look like, (it|we|they|bitcoin|rsi|macd|histogram|fee|rate|flow) doing, status
  today: today, right now, overnight, this morning, these days
  dailyChange: 24, change
  past: was, were, did, had, back in, back then, closed, ago, yesterday
  # The engine adds this word to a question that names a date yet to come.
  laterDate: hereafter
  future: <laterDate>, tomorrow, next (week|month|year|cycle|quarter|decade|few|bull|<number>), this (weekend|cycle), soon, eoy, eow, (by|at|before) (the|) end of, year end, by (<number>|next|summer|spring|winter|autumn|monday|friday|january|february|march|april|may|june|july|august|september|october|november|december), in (<number>|a|a few) (day|week|month|year), in the (future|long run), long term, short term, from here, from now, going forward, ever again, eventually, someday, one day, coming (day|week|month|year)
  will: will, going to, about to, likely to, expected to, set to, due (for|to), gon, shall, bound to, sure to, guaranteed to, itll, poised to

  # Amounts
  oneCoin: (a|one|per|single|each|whole|full) (whole|full|single|) (bitcoin|coin), a (whole|full) one
  halfACoin: half (of|) (a|one|) (bitcoin|coin), half (of|) one
  quarterOfACoin: quarter (of|) (a|one|) (bitcoin|coin)
  tenthOfACoin: tenth of (a|one) (bitcoin|coin)
  beforeAPrice: (at|price|price (of|is|was|were|stays)|entry|entry (of|is|was)|average|average (of|is)|(average|buy) cost (of|is|)|basis (of|is|)|(bitcoin|coin) (costs|is worth|was worth)|if (a|one|) (bitcoin|coin|it) (is|was|were)|when (bitcoin|it) (is|was)|hit|reach|(go|goes|went|get|got|drop|fall|fell|rise|rose|back|up|down|pump|climb|move) to|from|<number> to|exit|sold for|stop|long|short) (about|around|like|a flat|a steady|roughly|say|) <end>
  afterAPrice: (dollar|usd|) (each|per (bitcoin|coin)|a (bitcoin|coin)|entry|average|price)
  afterAStake: (dollar|euro|pound|buck|quid|) ((a|per|every|each) (day|week|month)|daily|weekly|monthly|margin|collateral|notional)
  beforeAFee: fee (of|was|is|) <end>
  afterAFee: (dollar|) (in|) fee
  inCoins: (in|to|into|as|many|much|of a) (sats|satoshis|satoshi|bitcoin)
  atThatTime: (back|since|price|worth|it|bitcoin|cost|bought|in|<number>) then, that day, at the time, at that point
  sinceYesterday: since yesterday
  halfAsMuch: half (of|) (that|as much|the)
  twiceAsMuch: (double|twice) (that|it|as much|the)
  ofTheRate: the (rate|price)
  aYearLater: (a|one|1|the) year (later|after), the (next|following) year
  afterwards: after, following, post
  atTheTop: at the (very|) (top|peak|all time high)
  exit: sell, sold, exit, hit, reach, goes, drop, fall, rise
  # Words that a variation such as "and in euros?" may hold beside the detail that it changes.
  variation: <number>, half, double, twice, much, amount, rate, <peak>, <trough>, earlier, $, <exit>, instead, same, now, versus, against, over, since, ago, last, past, day, week, month, year, ytd, yesterday, price, chart, timeframe, st, nd, rd, th, january, february, march, april, june, july, august, september, october, november, december, jan, feb, mar, apr, jun, jul, aug, sep, sept, oct, nov, dec, back, later, meant, oops, wait, no, typo, rather, say, change, had, waited, until, id, bought, put, make, do, try, only, worth
  beforeALabel: (bip|ema|sma|ma|rsi|sha|s and p|sp|nasdaq|layer|top) <end>
  afterALength: ema, sma, ma, moving, average, exponential, simple, cycle, old, rsi, macd, chart, candle

  # The market
  bitcoin: bitcoin, crypto, coin, sats, price, market, we, it
  rise: go (back|) up, goes up, going up, gone up, went up, rise, rose, risen, pump, rally, moon, climb, jump, spike, surge, soar, rip, bounce, rebound, recover, double, triple, explode, skyrocket, take off, break out, breakout, higher, green, shoot up, come back, <number> x
  fall: go (back|) down, goes down, going down, gone down, went down, fall, fell, fallen, drop, dump, crash, tank, dip, plunge, plummet, sink, bleed, slide, nuke, sell off, selloff, pull back, pullback, correction, lower, red
  peak: best (daily|) close, top, peak, high, highest, all time high, record, max, maximum, did it (reach|hit|get to)
  trough: worst (daily|) close, bottom, low, lowest, cheapest, minimum
  bought: bought, buy, put, invest, got in, spent, purchased, aped, threw, thrown, stuck, chucked, held, picked up, grabbed, entered, entry
  invest: buy, bought, sell, sold, invest, hold, hodl, dca, stack, accumulate, (get|jump|go|buy|pile|ape|scale|average|dive|cash|stay|bail|pull|sit) (back|it|) (in|into|out|down), put ... (in|into|on), move ... (into|to) bitcoin, all in, take (out|some off|money out), take (some|the|my|a|) (profit|loss|gain), cut (my|the|) loss, (a|go|to|i|or|max|just|stay) (long|short), long (here|now|bitcoin|or), short (here|now|this|it|bitcoin|or), shorting, enter (now|here|the market|a position|at), entry, exit, trade, ape, yolo, load up, add (more|to|here), allocate, rebalance, trim, dump, swap, rotate, leverage, position, wait (for a|for the (dip|halving|crash|drop|price)|until (it|the price|after)|it out), double down, fomo in, (in|of|for) my portfolio, own (some|more|any), get (some|more), ride it out, lump sum, let it ride
  opinion: should (i|we|he|she|they|my|a|someone|people|beginners), (i|we|he|she) should, shall (i|we), would you, do you (think|reckon|recommend|suggest), you (think|reckon), if you were, in my (shoes|position|place|situation), (good|bad|smart|dumb|stupid|wise|great|terrible|right|best|better|safe|solid|decent|sensible|ideal|perfect|wrong) (idea|time|move|moment|bet|call|plan|day|price|entry|spot|level|point|choice|option|buy|investment|strategy|amount|setup), (smart|dumb|stupid|wise|crazy|foolish|sensible|reckless|irresponsible|risky to|silly|mad|insane|mistake|reasonable|advisable), worth (it|buying|getting|investing|putting|holding|opening|taking|adding|selling|shorting|going|a (punt|shot|long|short)), recommend, advice, advise, suggest, (any|your) thoughts, thoughts (on|<end>), opinion, your (take|view|call|pick), thinking (of|about), tempted, considering, planning (on|to), yes or no, yay or nay, (<lead>|you|please|just) tell me (to|if|whether|what|when), help me (decide|choose|pick), convince me, is (it|now|this|today) (a|the|) time, time to, (too late|too early), better to, best to, makes sense, (ok|okay|safe) to (buy|invest|put|get|go|long|short), do i (buy|sell|hold|wait) (now|or|today|here|more), when (to|do i|should), sanity check, talk me (into|out)
  moneyTalk: <moneyWords>, <number>
  moneyWords: <onSubject>, <invest>, <rise>, <fall>, <savings>, money, send, fund, loan, cash, pay, price, market, profit, loss, up, down, bull, bear, top, bottom, bag
  whatToDo: <opinion>, do i (just|sell|hold|wait|buy more), what now, when (do|will) i
  windfall: tax refund, refund, rebate, windfall, severance, redundancy, payout, settlement, winnings, birthday money, lump sum, pay rise, payday
  savings: savings, retirement, pension, 401000, ira, roth, super, salary, paycheck, income, rent, house, mortgage, inheritance, inherited, bonus, emergency fund, college fund, net worth, life savings, deposit, nest egg, tuition

  # Scams
  stranger: someone, guy, girl, woman, man, lady, dude, person, stranger, friend, mentor, coach, advisor, adviser, broker, trader, manager, agent, expert, professor, guru, influencer, admin, moderator, mod, support, staff, rep, recruiter, employer, boss, landlord, seller, buyer, match, boyfriend, girlfriend, bf, gf, cousin, uncle, coworker, colleague, caller, hacker, lawyer, he, she, they, company, firm, site, website, platform, app, service, group, channel, bot, program, scheme, account, email, text, message, call, letter, popup, pop up, ad, advert, video, stream, livestream, post, tweet, link, page, form, elon, musk, celebrity, <official>
  official: irs, hmrc, ato, cra, police, cop, sheriff, fbi, officer, court, warrant, social security, tax office, customs, immigration, bank, microsoft, amazon, apple, paypal, utility, (power|electric|energy) company, government
  channel: telegram, whatsapp, discord, instagram, insta, ig, facebook, fb, tiktok, twitter, youtube, reddit, linkedin, snapchat, tinder, hinge, bumble, dating, met online, met on, wrong number, online (friend|girlfriend|boyfriend|partner)
  urges: say, says, said, tell, told, ask, want, need, demand, claim, offer, promise, insist, require, request, pressure, push, urge, invite, threaten, contacted, messaged, emailed, texted, called, phoned, rang, reached out, sent me, charge, will, can (get|recover|trace|double|grow|help|manage|trade), showing me, teach me, helping me, got me, introduced
  secret: seed, (recovery|secret|backup|wallet) (phrase|word), (12|24|my|the|those) word, my phrase, private key, mnemonic, xprv, yprv, zprv, wif
  mayHaveSeen: (<stranger>|ex|roommate|flatmate|cleaner|burglar|kid|son|partner|anyone|technician) ... (saw|seen|knows|found|photographed|copied|(took|has|have) (a|) (photo|picture|copy|access))
  suspicion: legit, legitimate, scam, scammer, fake, sketchy, suspicious, sus, fishy, dodgy, shady, genuine, trustworthy, too good, con, fraud, for real, phishing, a trap, red flag

  # A model's sentences
  order: buy, sell, short, dump, invest, accumulate, go long, go short, go all in, load up, get in, get out, cash out, take profit, hodl, hold (on|it|your|for|<end>)
  stress: definitely, certainly, absolutely, surely, strongly, really, probably, likely, easily, soon, just, personally, honestly, highly, eventually, always
  stake: bitcoin, it, more, some, all, your, coin, <number>
  aside: <start> (<number>|) (yes|no|so|honestly|my advice|verdict|bottom line|in short|then|) (<number>|)
