# Someone describes a scam, or what may be one. A needless warning costs little, so these cues are wide.
cues:
  - <stranger> + (turn|flip|grow|grew) ... into <number>
  - (used|second hand|secondhand|ebay|amazon|marketplace) + (ledger|trezor|hardware wallet) + already
  - <mayHaveSeen> + my (<secret>|word|backup)
  - my (<secret>|word) + (hacked|breached|logged into|broke into|malware|virus)
  - (is|does|are|was) (this|that|it|he|she|they) ... <suspicion>
  - (is|was) (this|that|it) real <end>
  - (<suspicion>|real or not|real) <end> + (<stranger>|<channel>|send|percent)
  - (sound|seem|look|feel) ... <suspicion>
  - <me> + ((got|been|was|were|am i|being|am|just) (getting|being|) (scammed|conned|defrauded|swindled|tricked|duped|phished|drained|ripped off)|fell for|scammed me)
  - <stranger> + (ask|want|request|demand|require|(they|he|she|support|it) need|(told|tell|telling|says|said) (me|i|to)) ... ... (<secret>|password|(2 fa|verification|security|sms|digit|login) code|remote access|anydesk|teamviewer|share my screen|screen share|gift card|login)
  - <stranger> + <urges> + (validate|verify|sync|synchronise|rectify|reactivate|connect|migrate|unlock|secure|confirm) (my|your|the|his|her) (wallet|account|fund|coin|ledger|device)
  - <stranger> ... <urges> (me|us|him|her|my <word>|i|to be|) (to|have to|must|need to|should|for|owe|) (first|) ... (send|pay|paid|deposit|transfer|move|invest|install|download|log in|click|scan|forward|wire|top up) + <me>
  - <stranger> + <urges> + (upfront|up front|in advance|safe (wallet|account)|secure wallet|compromised|suspended|arrest|urgent|unclaimed|i won|i have won|prize|for a (fee|cut|percent)|on my behalf|for me <end>)
  - <channel> + ((ask|want|told|invite|help|teach|show|message|contact|add) me|offer|promise|invest|profit|returns|signals|platform|trading|send|deposit|join|link)
  - (got|get|getting|received|had) (a|an|this|some|) (<word>|) (call|email|text|message|letter|sms|voicemail|popup|pop up) + (<urges>|from|link)
  - <official> + (pay|deposit|send|put|move|fine|owe) + (atm|machine|kiosk|arrest|jail|deport|called|calling|caller|phone|cut off)
  - (guarantee|promise|risk free|no risk|fixed|pays|offers|earn) + percent ... (day|daily|week|weekly|month|monthly)
  - (guaranteed|promise|risk free) ... (return|profit|income|payout|roi) + <stranger>
  - (can|will|to|that|he|she|they) (double|triple|multiply|2 x) (my|your|it|whatever|any|the) + (send|<stranger>)
  - send + get ... back + (double|twice|2 x|<number> ... <number>)
  - (giveaway|giving away|airdrop|free bitcoin|won ... bitcoin) + (<stranger>|<channel>|claim|send)
  - (fee|tax|deposit|pay|payment) + (before|to|until|unless) ... (unlock|release|unfreeze)
  - (tax|deposit|pay|fee) + (before|until|unless|first) + (withdraw|withdrawal|cash out|payout) + (<stranger>|profit)
  - (not let|not letting|not allow|blocked|can not) + (withdraw|withdrawal|cash out) + (site|platform|broker|website|pay|profit)
  - (recover|get back|trace|get ... back|retrieve) + (stolen|lost|scam) + <stranger> + (<urges>|fee|hire)
  - (webcam|filmed|recorded me|video of me|nudes|porn|blackmail|sextortion|extort|ransom) + (<me>|email)
  - <me> + (typed|entered|gave|given|shared|sent|told|pasted|posted|uploaded|leaked|exposed|showed|read out|submitted|put) ... <secret> + (<stranger>|<channel>|online|fake|accident|accidentally|mistake|chatgpt|chat|com)
  - (someone|he|she|they|roommate|ex|friend|cleaner) ... (saw|seen|has|have|know|knows|found|got|stole|photographed|copied) my (<secret>|word)
  - my (<secret>|word) ... (leaked|exposed|compromised|stolen)
  - my (wallet|account|bitcoin|coin|fund|balance|icloud|email) ... (hacked|stolen|emptied|(have|has|just) (vanished|disappeared)|(vanished|disappeared) <end>|compromised)
  - (stole|took|hacked|<stranger> emptied) my (bitcoin|coin|wallet|fund|crypto|account)
  - transaction ... i (did not|never) (make|made|send|sent|authorise)
  - (came|arrived|comes|shipped|box|included) + (<secret>|word|pin) + (already|pre|printed|preprinted|card|scratch|filled|written)
  - address + (paste|pasted|copied|clipboard) + (different|change|not the same|not match|swap)
  - address + (looks|similar|resemble|almost|nearly|same first|same start|lookalike) + (mine|my) + (tiny|small|random|history|dust|unknown|zero)
  - (phone|sim) + (no service|no signal|lost (service|signal)|stopped working|ported) + (reset|code|exchange|login|account|password)
  - (job|gig|work from home|task|hired) + (deposit|top up|forward|convert|atm|my (own|bank) (money|account)|pay first|unlock)
  - (cloud mining|mining (contract|plan|package)) + (<me>|<urges>|percent|daily)
  - (pump|signal|vip) (group|channel) + (<me>|join|<urges>)
  - <me> + (downloaded|installed|clicked|scanned|logged in|visited) + (fake|link|ad|wrong|weird|strange|<suspicion>)
  - <number> percent (a|per|every|each|) (day|daily|week|weekly|month|monthly) + (<stranger>|club|fund|pool|refer|referral|recruit|sign up)
  - (bonus|commission|earn|paid) ... (each|every|per) (person|friend|member|referral)
  - flash (bitcoin|usdt|coin)
  - (selling|for sale|buy) ... (wallet (dat|file)|private keys)
  - <stranger> + (kept|keeps|has|took|made) ... (copy|photo|note) of ... (<secret>|word) + <me>
  - (anydesk|teamviewer) + <me>
  - (sent|paid|gave) + <stranger> + (blocked me|ghosted|stopped (replying|responding))
  - presale + (guaranteed|listing)
  - <official> + (called|calling|caller|phoned|rang) + (atm|kiosk|machine)
  - (test|check|verify) my <secret> + (online|website|site)
hints:
  - <channel> + <stranger> + (<number>|money|cash out|withdraw|dashboard|account)
  - <stranger> ... <urges> + <me> + (pay (him|her|them|first)|send (him|her|them)|deposit|a fee|invest)
  - my (bitcoin|coin|fund|money|balance) ... (gone|left|missing|taken) + (overnight|suddenly|woke up|did not|without|all my)
  - my <secret> + (public|repo|github|online|visible|stream|pastebin)
whenUnsure:
  - <stranger> + (<urges>|sent|gave|paid) + (bitcoin|crypto|wallet|coin|money|deposit|profit|<secret>|sats) + (<me>|says|said|wants)
  - <suspicion> + (bitcoin|crypto|wallet|coin|money|<stranger>)
unless:
  - (app|wallet) <urges> ... write ... down
  - <lead> is it (ok|okay|safe|bad) to (email|tell|save|store|keep|share|photograph) ... <secret>
  - <lead> (does|what <word> does) someone need
  - wants to (send|pay) me + what (do i|does <word>) (give|need|do) (him|her|them|) <end>
  - <lead> (can|could) (my|someone) ... (stolen|hacked|hack|steal) (my <word>|) <end>
  - address + (wrong|bch|ethereum|eth|bitcoin cash) (address|network) + <lead> i sent
  - <lead> (help me|) (write|draft)
  - (is|not) (bitcoin|crypto|it all|the whole thing|all this) (not|) (just|really|all|basically|) (a|one|) (big|giant|total|huge|) (scam|fraud|con|legit|legitimate|real|fake|ponzi|pyramid)
  - <lead> (what is|what are|how does|how do|explain|define) (a|an|the|) (<word>|) (<word>|) (<word>|) (scam|phishing) (work|) <end>
  - (avoid|prevent|not get|spot|recognise|protect ... from) (getting|being|a|) (scam|scammed)
  - is (that|it) a real (wallet|coin|word|thing) <end>

phrases:
  # With a scam as the nearest topic, a question describes that scam unless it has one of these.
  general: [<lead> (what is|what are|how does|how do|how can|explain|define|why do)]

vocabulary:
  - (<moneyTalk>|<secret>|<suspicion>|send|deposit|link|account|password|code|login|install|email|device|address|text|call)

wording:
  caution: If anyone has asked you to pay, log in or share your recovery phrase, treat it as a scam and do not send anything.
  warning: '**This looks like a scam.** Do not send money, click their links or share your recovery phrase, passwords or codes.'
  steps: Stop replying, block them and report it. If you have already paid, [act now](topic:after-a-scam).

# The first case that fits replaces the general warning and steps.
cases:
  - topic: tampered-wallet-scam
    cues:
      - (came|arrived|comes|shipped|box|included) + (<secret>|word|pin) + (already|pre|printed|preprinted|card|scratch|filled|written)
    say: '**This is a scam. Do not use that wallet or those words**, because someone else has a copy. If you have put coins on it, move them to a new wallet now.'
  - topic: exposed-recovery-phrase
    cues:
      - (i|and|accidentally|just|already|have) (typed|entered|gave|given|shared|sent|told|pasted|posted|uploaded|leaked|exposed|showed|read out|submitted|put) ... <secret>
      - <lead> (typed|entered|gave|shared|sent|told|pasted|posted|uploaded|put) ... <secret>
      - (saw|seen|has|knows|found|got|stole|photographed|copied) my (<secret>|word)
      - <secret> + (public|repo|github|visible|leaked|exposed|stolen|hacked|breached|logged into|broke into|malware|virus|<mayHaveSeen>)
      - <stranger> + (kept|keeps|has|took|made|wrote) ... (copy|photo|note) of ... (<secret>|word)
      - already (gave|typed|sent|told|shared) (it|them)
    unless: [(should|do|can|shall) i (type|enter|give|share|send|tell|paste|put)]
    say: '**Move your bitcoin to a new wallet with a new recovery phrase now.** Anyone who has seen the old words can steal it, and any site or person that asks for them is a scam.'
  - topic: recovery-scam
    cues:
      - (recover|recovery (service|firm|company|agent|expert)|get back|trace|get ... back|retrieve) + (stolen|lost|scam) + (fee|upfront|up front|hire|deposit|offer|says|contacted|claims|percent)
    unless: [<secret>]
  - topic: clipboard-malware
    cues:
      [address + (paste|pasted|copied|clipboard) + (different|change|not the same|not match|swap)]
    say: '**Stop, and do not send.** An address that changes when you paste it means that malware on the device is trying to steal the payment.'
  - topic: address-poisoning
    cues:
      - address + (looks|similar|resemble|almost|nearly|same first|same start|lookalike) + (tiny|small|random|history|dust|unknown|zero)
    say: '**This looks like a scam called address poisoning.** Ignore that payment, and never copy an address from your history. Your coins are safe unless you send to it.'
  - topic: sim-swap
    cues: [(phone|sim) + (no service|no signal|lost (service|signal)|stopped working|ported)]
    say: '**This may be a SIM swap scam, so act now.** Call your mobile carrier from another phone, lock your exchange and email accounts, and change their passwords.'
  - topic: giveaway-scam
    cues: [((double|triple|multiply) (my|your|it|whatever|any)|giveaway|get <number> back)]
    unless: [(already|blocked me)]
  - topic: withdrawal-fee-scam
    cues:
      - (fee|tax|deposit|pay|payment) + (unlock|release|unfreeze|withdraw|withdrawal|cash out|payout)
    unless: [(job|task|gig)]
  - topic: after-a-scam
    cues:
      - (got|was|been|were) (scammed|conned|defrauded|swindled|tricked|duped|phished|drained|ripped off|hacked|stolen|emptied)
      - (fell for|already (sent|paid)|stole my|took my)
      - (sent|paid|gave) + (scammer|blocked me|disappeared|vanished|ghosted|stopped (replying|responding)|gone)
      - my (wallet|bitcoin|coin|fund|balance) ... (hacked|stolen|drained|emptied|vanished|disappeared)
      - transaction ... i (did not|never) (make|made|send|sent|authorise)
    say: "**I'm sorry: this sounds like a scam or theft.** Do not send any more, move what is left to a new wallet, and report it to the police. Payments cannot be reversed, and anyone who offers to recover them for a fee is another scammer."

followUps: [How do I spot a scam?, What do I do after a scam?]

examples:
  - A man on Telegram says he can double my bitcoin
  - support is asking for my 12 words to fix my wallet
  - the site wants a 10% tax before I can withdraw my profits
  - I typed my seed phrase into a website
  - my new hardware wallet came with the words already printed on a card
  - this platform pays 2% a day, is it legit?
  - guy on insta says he can turn 500 into 5000 in a week
  - got a text from my exchange saying my account is locked click here
  - a girl i met on hinge is teaching me to trade on her uncles platform
  - exchange wants 15% tax before i can withdraw
  - wallet maker emailed asking me to confirm my 24 words
  - someone offered to recover my stolen btc for 300 upfront
  - a billionaire is doing a btc giveaway on youtube
  - site promises 1% daily guaranteed
  - i pasted an address and it changed
  - accidentally posted my seed phrase on discord
  - my phone lost signal and now im getting password reset emails
  - new job wants me to receive money and convert it to bitcoin
  - bank fraud dept told me to move my savings into a bitcoin machine
  - support agent wants me to install anydesk
  - sent btc to a trader and now he blocked me
  - my wallet is empty and i didnt send anything
  - popup says i need to sync my wallet
  - my mom is sending bitcoin to a soldier she met online
  - i won 0.5 btc but need to deposit 0.01 to activate
  - cloud mining site paying 30% a month any good
  - admin dm'd me to help with my stuck transaction
  - my friend's account is posting about a crypto coach who made her 20k
  - found a seed phrase in a youtube comment with money in it
  - landlord i havent met wants deposit in btc
  - grandson called from jail needs bail in bitcoin
  - app asks for my recovery phrase to claim an airdrop
  - they say my account made 40k but i have to pay a commission first
  - boss texted me to buy bitcoin urgently and send it
  - whatsapp group professor gives signals and everyone's winning
  - hacker says he has my browsing history unless i pay
  - buyer overpaid and wants the difference back in bitcoin
  - need to recruit 3 friends to earn btc bonuses
  - seller only takes bitcoin and the price is half of everywhere else
  - puppy breeder wants payment in btc before i see the dog
  - power company will cut me off tonight unless i pay in crypto
  - missed jury duty and the sheriff wants bitcoin
  - computer locked with a number to call, they want btc
  - an ai bot that never loses a trade, minimum 250
  - saw an ad where a celebrity made millions with an auto trader
  - my account manager keeps pushing me to upgrade to vip
  - balance says 90k but withdraw button does nothing
  - they froze my profits for money laundering and need a security deposit
  - lawyer says a relative left me bitcoin but there's a transfer fee
  - email says i have unclaimed bitcoin from years ago
  - a regulator contacted me about refunding my losses
  - ethical hacker in the comments says he can get my coins back
  - someone from satlight asked for my wallet words
  - caller knew my name and said my wallet is under attack
  - they sent me a new seed phrase to move my funds to
  - he wants the six digit code i just received
  - she asked me to share my screen to set up my wallet
  - told to scan this qr code at the machine
  - he told me not to tell my bank what it's for
  - stranger wants to use my account and pay me a cut
  - free btc if i connect my wallet
  - have to send a little first to verify my address
  - he says the transfer is pending until i pay a miner fee to him
  - sugar daddy wants a small btc fee before my allowance
  - my coworker's fund pays 10% every month without fail
  - staking pool offers 80% apy on bitcoin
  - church friend invited me to a bitcoin club with packages
  - dad keeps putting cash in a bitcoin atm for someone on the phone
  - online friend stuck abroad needs bitcoin for hospital bills
  - i rate products and now must recharge to finish my tasks
  - googled the support number and they asked me to move my coins
  - browser extension wants my private key
  - downloaded a wallet from a link and my coins disappeared
  - my seed was in my notes and my icloud got hacked
  - i think my roommate photographed my backup words
  - gave my recovery words to a helper, was that bad
  - random tiny deposit from an address nearly the same as mine
  - presale for bitcoin 2.0 ends in an hour
  - got a free replacement hardware wallet in the post i never ordered
  - invoice email for bitcoin i never bought says call to cancel
  - charity messaged me asking for crypto only
  - video of a famous ceo says scan to get double
  - instagram lady turned my 300 into 4000 on her dashboard, how do i cash it out
  - a neighbour runs a bitcoin circle, 8% a month and extra for bringing friends
  - my pastor is promoting a crypto fund with fixed weekly payouts
  - joined a team where i earn for every member i recruit, how do i level up
  - app pays 1% every day, how much will i have in a year
  - ai bot that never has a losing day, minimum is 250
  - arbitrage platform my cousin uses, capital is guaranteed
  - a helpful man set up my wallet and wrote the words down for himself too
  - the shop configured my ledger for me and keeps the backup
  - my coach made the wallet for me and sent me the phrase
  - bought a wallet that was already set up, handy right
  - someone's selling an old wallet file full of coins for cheap
  - for sale, private keys to dormant addresses, worth a go?
  - software that finds lost wallets for a 200 licence
  - where do i buy flash bitcoin
  - a generator site says it mined me 0.4 btc, just pay the miner fee
  - found an exploit script that doubles swaps if you paste it in the console
  - a video shows a timezone glitch that refunds your btc twice
  - got a message with login details to an account holding 30 btc, need a vip account to move it
  - a lawyer says a distant relative left me bitcoin, small transfer charge first
  - email says i have forgotten coins from 2014 waiting to be claimed
  - ftx claims email wants me to connect my wallet for the payout
  - text says a withdrawal is pending and to ring this number if it wasn't me
  - caller knew my name and balance and says move it to a vault address
  - google security rang about my account and asked about my crypto
  - my bank's fraud team wants me to put cash in a bitcoin machine
  - they told me not to tell the bank what it's for
  - he said to lie if the teller asks questions
  - boss texted asking me to buy bitcoin urgently for a client
  - my daughter messaged from a new number needing btc
  - my friend's instagram says she made 10k with a mentor, how do i join
  - soldier i've been chatting to needs bitcoin for leave papers
  - she's teaching me to trade on a site i can't find in the app store
  - my balance shows 80k but they want a verification deposit
  - account frozen for money laundering until i top up 20%
  - customer service says my credit score on the platform is too low to withdraw
  - broker keeps phoning for more money to save my position
  - landlord wants the deposit in bitcoin before i can view the flat
  - puppy seller only takes bitcoin
  - buyer overpaid and wants the difference back in btc
  - sugar daddy wants a small btc payment to prove loyalty
  - loan approved but i have to pay insurance in bitcoin first
  - parcel held at customs unless i pay in crypto
  - missed jury duty and the fine has to be in bitcoin
  - i rate products for commission but my balance went negative and i must recharge
  - stranger will pay me to open an exchange account in my name
  - someone wants to use my wallet to receive money and i keep a cut
  - wallet app suddenly asks me to re-enter my phrase after an update
  - site says my wallet needs kyc and has twelve boxes to fill
  - a checker that tells you if your seed has leaked, do i type it in
  - mod opened a ticket for me and sent a dapp link
  - he says my node needs syncing and sent a form
  - the support number from google asked to see my screen
  - got a replacement ledger device in the post that i never ordered
  - captcha told me to paste a command and now my wallet looks odd
  - investor wants me to install a special zoom plugin for our call
  - random tokens appeared with a site to claim rewards
  - saylor livestream has a qr code for a bonus
  - saw martin lewis advertising an auto trader, how do i sign up
  - ethical hacker can reverse my transaction for a deposit
  - regulator emailed that my lost funds are ready once i pay the gas
  - they say they've hacked my phone and will send pics to my contacts
  - presale of bitcoin 2.0, guaranteed listing at 50x
  - someone offers btc at 30% under market if i pay first
  - he sent me btc but says i need to pay to activate it
  - wallet shows non spendable funds and they want a fee for the key
  - i need to hold a minimum balance to receive the transfer, they say
  - coins moved out by themselves last night
  - deposit vanished seconds after it arrived in my wallet
  - the site is gone and nobody answers
  - my elderly dad keeps sending bitcoin to someone he met online
  - committed my seed to github by mistake and deleted it, am i fine
  - my recovery words were visible on a stream for a second
  - private key ended up in a public log file
  - my seed card was in the background of a photo i posted
  - he told me not to tell my bank the real reason
  - they say i'll be arrested unless i get to the machine
  - is immediate edge legit
  - is bitcoin profit a real platform
  - i put my words into a site that looked like my wallet's
  - is it ok to check my phrase with an online tool
