# The markers on the chart, which the assistant also knows. Dates and times are UTC.
# kind: halving, protocol, market, policy, institution, etf or failure.
# A halving that core/halving.js dates gives its height instead. A later one gets a plain marker
# from the chain, until it is written here with its date.

- id: white-paper
  date: 2008-10-31
  kind: protocol
  label: The white paper is published
  story: A writer using the name Satoshi Nakamoto publishes a short paper on electronic cash that
    needs no bank. It shows how proof of work lets strangers agree on one record of payments.
    Nobody knows who Satoshi is.

- id: genesis-block
  date: 2009-01-03
  kind: protocol
  label: The genesis block is mined
  story: Satoshi Nakamoto mines the first block, and the chain begins. Inside it is a headline from
    The Times about bank bailouts.

- id: first-transfer
  date: 2009-01-12
  kind: protocol
  label: The first transfer, to Hal Finney
  story: Satoshi sends 10 BTC to the programmer Hal Finney in block 170. It is the first time that
    bitcoin passes from one person to another.

- id: pizza-day
  date: 2010-05-22
  kind: market
  label: 10,000 BTC buys two pizzas
  story: An early user pays 10,000 BTC to have two pizzas delivered. The trade shows that the coins
    can buy real things, and the date is still marked as Pizza Day.

- id: overflow-bug
  date: 2010-08-15
  kind: failure
  label: The value overflow bug
  story: A flaw in the software lets one transaction create far more coins than the rules allow. A
    fix is released, and the network moves to a chain without the bad block.

- id: one-dollar
  date: 2011-02-09
  kind: market
  label: The price reaches $1
  story: One bitcoin trades for one US dollar for the first time. The network is just over two years
    old.

- id: halving-2012
  height: 210000
  kind: halving
  label: First halving
  story: At block 210,000 the new coins in each block drop from 50 BTC to 25. It is the first test
    of the fixed supply schedule, and the day closes near $12.

- id: silk-road
  date: 2013-10-02
  kind: policy
  label: Silk Road is shut down
  story: US authorities close Silk Road, a dark-web market that took payment in bitcoin. The network
    itself carries on as before.

- id: china-bank-ban
  date: 2013-12-05
  kind: policy
  label: China bars its banks from Bitcoin
  story: China tells its banks not to handle Bitcoin. The notice comes a day after that cycle's
    highest close, about $1,130.

- id: mt-gox
  date: 2014-02-28
  kind: failure
  label: Mt. Gox files for bankruptcy
  story: The Mt. Gox exchange fails and reports that some 850,000 BTC are gone. The failure was the
    company's, not a break in Bitcoin's rules. Its customers wait until July 2024 for repayments
    to begin.

- id: irs-property
  date: 2014-03-25
  kind: policy
  label: The IRS treats bitcoin as property
  story: The US tax authority says that bitcoin is property, not currency. For US taxpayers, selling
    or spending it now makes a gain or a loss.

- id: halving-2016
  height: 420000
  kind: halving
  label: Second halving
  story: At block 420,000 the new coins in each block drop from 25 BTC to 12.5. The day closes near
    $650.

- id: bitcoin-cash
  date: 2017-08-01
  kind: protocol
  label: Bitcoin Cash splits off
  story: After a long dispute over block size, supporters of larger blocks start a chain of their
    own. Bitcoin Cash becomes a separate coin, and Bitcoin keeps its rules.

- id: segwit
  date: 2017-08-24
  kind: protocol
  label: SegWit activates
  story: The Segregated Witness soft fork takes effect at block 481,824. It makes room for more
    payments in a block and stops others from altering a transaction's id.

- id: china-exchange-ban
  date: 2017-09-04
  kind: policy
  label: China bans token sales
  story: China forbids raising money by selling new tokens. The country's exchanges close soon
    afterwards.

- id: high-2017
  date: 2017-12-17
  kind: market
  label: 2017 cycle high, near $19,800
  story: The 2017 rally peaks near $19,800 during the day. Over the next year the daily close falls 83%.

- id: cme-futures
  date: 2017-12-18
  kind: institution
  label: CME futures open
  story: CME lists Bitcoin futures, eight days after Cboe. Professional traders can now bet on the
    price in either direction on a regulated US exchange.

- id: lightning-beta
  date: 2018-03-15
  kind: protocol
  label: Lightning reaches mainnet beta
  story: The lnd software is released in beta for use with real coins. People can now make
    fast, small payments off the chain, recording only a channel's opening and close.

- id: low-2018
  date: 2018-12-15
  kind: market
  label: 2018 cycle low, near $3,200
  story: A year after its peak, the price closes near $3,200. That is 83% below the highest close of
    2017.

- id: covid-crash
  date: 2020-03-12
  kind: market
  label: The Covid crash
  story: As the pandemic shakes every market, Bitcoin's close falls about 38% in one day. It drops
    together with shares, a warning against counting on it as a safe haven.

- id: halving-2020
  height: 630000
  kind: halving
  label: Third halving
  story: At block 630,000 the new coins in each block drop from 12.5 BTC to 6.25. The day closes
    near $8,600, two months after the Covid crash.

- id: microstrategy-first-buy
  date: 2020-08-11
  kind: institution
  label: MicroStrategy makes its first buy
  story: MicroStrategy announces that it has bought 21,454 BTC for its treasury. Later renamed
    Strategy, it goes on to become the largest corporate holder.

- id: tesla-buy
  date: 2021-02-08
  kind: institution
  label: Tesla reveals a $1.5 billion buy
  story: Tesla discloses that it has put $1.5 billion into bitcoin. It sells about three quarters of
    those coins in 2022.

- id: china-mining-ban
  date: 2021-05-21
  kind: policy
  label: China cracks down on mining
  story: China orders a crackdown on mining, and about half of the world's hash rate goes dark.
    Difficulty falls a record 28% in July. Within a year, mining has recovered in other countries.

- id: el-salvador-legal-tender
  date: 2021-09-07
  kind: policy
  label: Legal tender in El Salvador
  story: El Salvador becomes the first country to make bitcoin legal tender. Its parliament had
    passed the law three months earlier.

- id: china-business-ban
  date: 2021-09-24
  kind: policy
  label: China outlaws crypto business
  story: China declares all cryptocurrency business illegal. The notice is aimed at trading and
    services, not at merely holding coins.

- id: bito
  date: 2021-10-19
  kind: etf
  label: BITO, the first US futures ETF, opens
  story: BITO lets US investors follow Bitcoin from a brokerage account. The fund holds futures
    contracts, not coins.

- id: high-2021
  date: 2021-11-10
  kind: market
  label: 2021 cycle high, near $69,000
  story: The price touches about $69,000 during the day. Over the next year the daily close falls 77%.

- id: taproot
  date: 2021-11-14
  kind: protocol
  label: Taproot activates
  story: The Taproot soft fork takes effect at block 709,632. It adds Schnorr signatures, with which
    a complex payment can look like a simple one.

- id: terra-collapse
  date: 2022-05-09
  kind: failure
  label: Terra collapses
  story: The UST stablecoin loses its dollar peg, and its sister token LUNA collapses. Neither runs
    on Bitcoin, but the losses spread across the whole market.

- id: celsius-freeze
  date: 2022-06-12
  kind: failure
  label: Celsius freezes withdrawals
  story: The lender Celsius stops its customers from taking out their coins. It shows that coins
    left with a firm depend on that firm.

- id: ftx-bankruptcy
  date: 2022-11-11
  kind: failure
  label: FTX files for bankruptcy
  story: FTX, one of the biggest exchanges, fails and cannot return its customers' money. Fraud is
    later proved in court.

- id: low-2022
  date: 2022-11-21
  kind: market
  label: 2022 cycle low, near $15,500
  story: Ten days after FTX fails, the price dips to about $15,500 during the day. That is more than
    three quarters below the 2021 high.

- id: grayscale-ruling
  date: 2023-08-29
  kind: etf
  label: Grayscale wins against the SEC
  story: A US appeals court sides with Grayscale over the SEC's refusal to let its trust become a
    spot ETF. The SEC approves spot funds the following January.

- id: fasb-fair-value
  date: 2023-12-13
  kind: policy
  label: FASB issues its fair-value rule
  story: US accounting rules change so that companies report bitcoin at its market value, gains
    included. Until then they could only write it down.

- id: spot-etf-approval
  date: 2024-01-10
  kind: etf
  label: The SEC approves spot ETFs
  story: The SEC approves 11 funds that hold bitcoin itself, while saying that it does not endorse
    Bitcoin. Trading starts the next day.

- id: halving-2024
  height: 840000
  kind: halving
  label: Fourth halving
  story: At block 840,000 the new coins in each block drop from 6.25 BTC to 3.125. It is still 19
    April in US time zones. The day closes near $64,900.

- id: first-100k
  date: 2024-12-05
  kind: market
  label: First trade above $100,000
  story: Bitcoin trades above $100,000 for the first time. It had first reached $1 less than 14
    years before.

- id: mica
  date: 2024-12-30
  kind: policy
  label: MiCA applies in full
  story: The European Union's crypto rules now cover exchanges and custodians, which need a licence.
    Bitcoin itself has no issuer to regulate, and is not banned.

- id: el-salvador-voluntary
  date: 2025-01-29
  kind: policy
  label: El Salvador makes acceptance voluntary
  story: To secure a $1.4 billion IMF loan, El Salvador amends its Bitcoin law. Businesses may now
    refuse bitcoin, and taxes are paid in dollars. It is not a ban.

- id: bybit-theft
  date: 2025-02-21
  kind: failure
  label: Bybit is robbed
  story: Thieves take about $1.5 billion from the Bybit exchange, most of it in ether. The Bitcoin
    network is not involved.

- id: us-reserve
  date: 2025-03-06
  kind: policy
  label: US Strategic Bitcoin Reserve ordered
  story: An executive order sets up a reserve of forfeited coins, which are not to be sold. It
    allows more to be acquired only in ways that add nothing to the budget.

- id: genius-act
  date: 2025-07-18
  kind: policy
  label: The GENIUS Act is signed
  story: The United States gets a law for payment stablecoins, with approved issuers and one-for-one
    reserves. It does not regulate Bitcoin.

- id: in-kind-etfs
  date: 2025-07-29
  kind: etf
  label: The SEC allows in-kind ETF dealing
  story: Large dealers may now create and redeem spot ETF shares with bitcoin instead of cash.
    Ordinary shareholders still cannot swap their shares for coins.

- id: high-2025
  date: 2025-10-06
  kind: market
  label: All-time high, near $126,000
  story: The price sets a record near $126,000 during the day. The peak comes 534 days after the
    fourth halving, and still stood as of November 2026.

- id: tariff-liquidations
  date: 2025-10-10
  kind: market
  label: A tariff shock forces liquidations
  story: News of tariffs sets off a sudden fall, four days after the record. About $19 billion of
    leveraged crypto positions are closed by force.

- id: half-the-peak
  date: 2026-02-06
  kind: market
  label: The price falls under $61,000
  story: Bitcoin trades below $61,000. That is half of the peak it reached four months earlier.

- id: twenty-million
  date: 2026-03-09
  kind: protocol
  label: Supply reaches 20 million
  story: With block 940,000, the schedule has issued 20 million BTC. The last million will take
    until about 2140.

- id: msbt
  date: 2026-04-08
  kind: etf
  label: Morgan Stanley's MSBT opens
  story: Morgan Stanley opens a spot Bitcoin fund of its own. Its yearly fee at launch is 0.14%.

- id: strategy-sale
  date: 2026-06-01
  kind: institution
  label: Strategy reveals a small sale
  story: Strategy discloses that it sold 32 BTC, its first sale since 2022. The amount is a tiny
    part of what it holds. It was still the largest corporate holder as of November 2026.

- id: low-july-2026
  date: 2026-07-01
  kind: market
  label: A 21-month low, near $57,900
  story: The price falls to about $57,900, its lowest in 21 months and 54% below the 2025 peak.
    Whether a low is a cycle's bottom can be known only long afterwards.

- id: coldcard-seeds
  date: 2026-07-30
  kind: failure
  label: Weak COLDCARD seeds are exposed
  story: Seeds made on some COLDCARD firmware turn out to be weak, and an early estimate puts losses
    above 1,000 BTC. Anyone with such a seed should move their coins to a new wallet with a new
    seed.

- id: bip-110
  date: 2026-08-08
  kind: protocol
  label: BIP 110 fails to activate
  story: A proposed soft fork to limit the data in transactions does not take effect. Bitcoin's
    rules stay as they were.

- id: clarity-vote
  date: 2026-09-15
  kind: policy
  label: The CLARITY Act stalls in the Senate
  story: A bill to divide crypto oversight between the SEC and the CFTC fails a procedural vote by
    49 to 50, with 60 needed. The House had passed it in July 2025. It was not law as of November
    2026.
