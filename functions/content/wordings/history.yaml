# How past prices and returns are worded.

beforeHistory:
  topic: price-milestones
  beginner: I don't have a price for that date. My prices start on {{start | day}}.
  intermediate: That is before {{start | day}}, where Satlight's daily history begins, so I don't have a price.
  advanced: No candle covers that date, as the series opens on {{start | day}}.

pastPrice:
  question: What was the price on a past day or period?
  topic: price-milestones
  alone: true
  beginner: |-
    {{#isDay}}Bitcoin ended the day at **{{close | money}}** {{when}}. It moved between {{low | money}} and {{high | money}}.{{/isDay}}{{#isPeriod}}{{when | capital}} bitcoin went from **{{open | money}}** to **{{close | money}}**. Its low was {{low | money}}, and its high was {{high | money}}.{{/isPeriod}}{{#extreme}}The {{extreme}} {{when}} was **{{then | money}}**, on {{date | day}}.{{/extreme}} {{#now}}The latest price is {{now | money}}. That is {{gap | gap}} {{then | money}}.{{/now}}

    Bitcoin trades all day and night. A day here ends at midnight, world time.
  intermediate: |-
    {{#isDay}}Bitcoin closed at **{{close | money}}** {{when}}, after trading from {{low | money}} to {{high | money}}.{{/isDay}}{{#isPeriod}}{{when | capital}} it opened at **{{open | money}}** and closed at **{{close | money}}**, with a low of {{low | money}} on {{lowDate | day}} and a high of {{high | money}} on {{highDate | day}}.{{/isPeriod}}{{#extreme}}{{when | capital}} the {{extreme}} was **{{then | money}}**, reached during {{date | day}}. By daily closes it was {{close | money}}, on {{closeDate | day}}.{{/extreme}} {{#now}}At {{now | money}}, the price stands {{gap | gap}} {{then | money}}.{{/now}}

    Closes are taken at midnight UTC on one exchange, so other sources can differ a little.
  advanced: |-
    {{#isDay}}The daily candle {{when}} closed at **{{close | money}}** (open {{open | money}}, low {{low | money}}, high {{high | money}}).{{/isDay}}{{#isPeriod}}{{when | capital}}: open **{{open | money}}**, close **{{close | money}}**, low {{low | money}} ({{lowDate | day}}), high {{high | money}} ({{highDate | day}}).{{/isPeriod}}{{#extreme}}The intraday {{extreme}} {{when}} printed at **{{then | money}}** ({{date | day}}); the closing {{extreme}} at {{close | money}} ({{closeDate | day}}).{{/extreme}} {{#now}}Spot of {{now | money}} is {{gap | gap}} {{then | money}}.{{/now}}

    These are UTC candles from one exchange, and extremes differ by venue.

pastPurchase:
  question: How would a past purchase have done?
  topic: profit-and-loss
  alone: true
  beginner: |-
    That would {{#until}}have been{{/until}}{{^until}}now be{{/until}} worth **{{value}}**{{until}}. It is a {{outcome}} ({{totalPct}}). {{spent}} bought {{held}} at {{breakEven}}, {{which}}. One coin {{#until}}then cost{{/until}}{{^until}}now costs{{/until}} {{price}}.

    This leaves out fees and tax. The past does not tell you what comes next.
  intermediate: |-
    At {{price}}{{until}} it comes to **{{value}}**, a {{outcome}}, or {{totalPct}}. The entry is {{breakEven}}, {{which}}, where {{held}} cost {{spent}}.

    That is before fees and tax, and assumes holding through every [drawdown](topic:drawdown) since. Another start date can give a very different result.
  advanced: |-
    {{held}} marks to **{{value}}** at {{price}}{{until}}: {{totalPct}} on {{spent}}, a {{outcome}}. Entry is taken as {{which}}, {{breakEven}}.

    The sum ignores fees, spread and tax. A single start date carries hindsight bias, and the end value hides the [drawdowns](topic:drawdown) along the path.

pastRegularBuying:
  question: What would past regular buys be worth?
  topic: dollar-cost-averaging
  alone: true
  beginner: |-
    That would now be worth **{{value}}**. It is a {{outcome}} ({{totalPct}}). You would have put in {{spent}}, as {{amount | money}} a {{every}} {{when}}. That bought {{held}}.

    This leaves out fees. The past does not tell you what comes next.
  intermediate: |-
    {{amount | money}} each {{every}} {{when}} comes to **{{value}}** at {{price}}, a {{outcome}}, or {{totalPct}}. {{buys | number}} buys cost {{spent}} and gathered {{held}}, at an average of {{breakEven}}.

    That is [dollar-cost averaging](topic:dollar-cost-averaging) at daily closes, without fees. Its past results are no forecast.
  advanced: |-
    {{buys | number}} fills of {{amount | money}} at the close, {{when}}, accumulate {{held}} for {{spent}} (harmonic mean {{breakEven}}). Marked at {{price}} that is **{{value}}**: {{totalPct}}, a {{outcome}}.

    The return is on total outlay and is not time-weighted. It ignores fees and depends on the window.

returns:
  question: How has bitcoin done over a period?
  topic: bitcoin-price
  alone: true
  beginner: |-
    {{#best}}{{best | capital}} did best.{{/best}} This is from {{start | day}} to {{end | day}}. {{#lines}}{{name | capital}} went **{{returnPct | move}}**, from {{first | money}} to {{last | money}}. {{/lines}}

    Pick other dates and the result can flip. The past does not tell you what comes next.
  intermediate: |-
    {{#best}}{{best | capital}} came out ahead.{{/best}} Between {{start | day}} and {{end | day}}: {{#lines}}{{name}} is **{{returnPct | move}}** at {{last | money}}, having started at {{first | money}}, with a worst fall of {{worstFall | percent}}; {{/lines}}all in {{currency}}.

    The result depends heavily on the start date, so try other ranges in [Compare](screen:compare). Read each return beside its worst [fall](topic:drawdown).
  advanced: |-
    {{#best}}{{best | capital}} outperformed.{{/best}} {{currency}} price returns, {{start | day}} to {{end | day}}: {{#lines}}{{name}} **{{returnPct | move}}** ({{first | money}} → {{last | money}}, maximum drawdown {{worstFall | percent}}); {{/lines}}no dividends.

    They use daily closes with closed days carried forward, are not risk-adjusted, and are sensitive to the start date. [Compare](screen:compare) plots other ranges.

chart:
  topic: candlesticks
  beginner: The price is **{{change | move}}** on this chart. It went from {{open | money}} to {{close | money}} since {{start | day}}. Its low was **{{low | money}}**, and its high was **{{high | money}}**.
  intermediate: Since {{start | day}} bitcoin is **{{change | move}}**, opening at {{open | money}} and now at {{close | money}}. The low of **{{low | money}}** came on {{lowDate | day}}, and the high of **{{high | money}}** on {{highDate | day}}.
  advanced: "The range from {{start | day}} is **{{change | move}}**: base {{open | money}}, last {{close | money}}, low **{{low | money}}** ({{lowDate | day}}), high **{{high | money}}** ({{highDate | day}}), on one venue's candles."

pastHalving:
  question: When was a past halving?
  topic: halving-history
  beginner: '[Halving](topic:halving) number {{number}} was on **{{date | day}}**. It cut the new coins in each [block](topic:block) from {{before | exact}} to {{after | exact}} BTC. That was block {{height | number}}.'
  intermediate: On **{{date | day}}**, {{days | number}} days ago, [halving](topic:halving) {{number}} took the subsidy from {{before | exact}} down to {{after | exact}} BTC at block {{height | number}}.
  advanced: Height {{height | number}} ended subsidy era {{number}} on **{{date | day}}** (UTC), {{days | number}} days back, leaving {{after | exact}} BTC a block in place of {{before | exact}}.

# This follows the readings.
fees:
  question: How many payments are waiting?
  topic: mempool
  beginner: They wait in a line called the [mempool](topic:mempool).
  intermediate: Unconfirmed transactions wait in the [mempool](topic:mempool), ordered by fee rate.
  advanced: The count is of one node's [mempool](topic:mempool), so other nodes differ.

cycle:
  question: What do the cycle measures show now?
  topic: market-cycles
  beginner: There have been only a few cycles. Nobody knows if the next will look the same.
  intermediate: Four cycles are too few to rely on, and nobody can tell a top or a bottom until later.
  advanced: These measures share one price series and four samples, so they cannot time a turn.
