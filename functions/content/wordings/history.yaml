# How past prices and returns are worded.

beforeHistory:
  topic: price-milestones
  beginner: I don't have a price for that date. My prices start on {{start}}.
  intermediate: That is before {{start}}, where Satlight's daily history begins, so I don't have a price.
  advanced: No candle covers that date, as the series opens on {{start}}.

pastPrice:
  question: What was the price on a past date?
  topic: price-milestones
  alone: true
  beginner: |-
    {{#isDay}}Bitcoin ended the day at **{{close}}** {{when}}. It moved between {{low}} and {{high}}.{{/isDay}}{{#isPeriod}}{{When}} bitcoin went from **{{open}}** to **{{close}}**. Its low was {{low}}, and its high was {{high}}.{{/isPeriod}}{{#extreme}}The {{extreme}} {{when}} was **{{then}}**, on {{date}}.{{/extreme}} {{#now}}The latest price is {{now}}. That is {{gap}} {{then}}.{{/now}}

    Bitcoin trades all day and night. A day here ends at midnight, world time.
  intermediate: |-
    {{#isDay}}Bitcoin closed at **{{close}}** {{when}}, after trading from {{low}} to {{high}}.{{/isDay}}{{#isPeriod}}{{When}} it opened at **{{open}}** and closed at **{{close}}**, with a low of {{low}} on {{lowDate}} and a high of {{high}} on {{highDate}}.{{/isPeriod}}{{#extreme}}{{When}} the {{extreme}} was **{{then}}**, reached during {{date}}. By daily closes it was {{close}}, on {{closeDate}}.{{/extreme}} {{#now}}At {{now}}, the price stands {{gap}} {{then}}.{{/now}}

    Closes are taken at midnight UTC on one exchange, so other sources can differ a little.
  advanced: |-
    {{#isDay}}The daily candle {{when}} closed at **{{close}}** (open {{open}}, low {{low}}, high {{high}}).{{/isDay}}{{#isPeriod}}{{When}}: open **{{open}}**, close **{{close}}**, low {{low}} ({{lowDate}}), high {{high}} ({{highDate}}).{{/isPeriod}}{{#extreme}}The intraday {{extreme}} {{when}} printed at **{{then}}** ({{date}}); the closing {{extreme}} at {{close}} ({{closeDate}}).{{/extreme}} {{#now}}Spot of {{now}} is {{gap}} {{then}}.{{/now}}

    These are UTC candles from one exchange, and extremes differ by venue.

pastPurchase:
  question: What would a past purchase be worth now?
  topic: profit-and-loss
  alone: true
  beginner: |-
    That would now be worth **{{value}}**. It is a {{outcome}} ({{totalPct}}). {{spent}} bought {{held}} at {{breakEven}}, {{which}}. One coin now costs {{price}}.

    This leaves out fees and tax. The past does not tell you what comes next.
  intermediate: |-
    At {{price}} it comes to **{{value}}**, a {{outcome}}, or {{totalPct}}. The entry is {{breakEven}}, {{which}}, where {{held}} cost {{spent}}.

    That is before fees and tax, and assumes holding through every [drawdown](topic:drawdown) since. Another start date can give a very different result.
  advanced: |-
    {{held}} marks to **{{value}}** at {{price}}: {{totalPct}} on {{spent}}, a {{outcome}}. Entry is taken as {{which}}, {{breakEven}}.

    The sum ignores fees, spread and tax. A single start date carries hindsight bias, and the end value hides the [drawdowns](topic:drawdown) along the path.

pastRegularBuying:
  question: What would past regular buys be worth?
  topic: dollar-cost-averaging
  alone: true
  beginner: |-
    That would now be worth **{{value}}**. It is a {{outcome}} ({{totalPct}}). You would have put in {{spent}}, as {{amount}} a {{every}} {{when}}. That bought {{held}}.

    This leaves out fees. The past does not tell you what comes next.
  intermediate: |-
    {{amount}} each {{every}} {{when}} comes to **{{value}}** at {{price}}, a {{outcome}}, or {{totalPct}}. {{buys}} buys cost {{spent}} and gathered {{held}}, at an average of {{breakEven}}.

    That is [dollar-cost averaging](topic:dollar-cost-averaging) at daily closes, without fees. Its past results are no forecast.
  advanced: |-
    {{buys}} fills of {{amount}} at the close, {{when}}, accumulate {{held}} for {{spent}} (harmonic mean {{breakEven}}). Marked at {{price}} that is **{{value}}**: {{totalPct}}, a {{outcome}}.

    The return is on total outlay and is not time-weighted. It ignores fees and depends on the window.

returns:
  question: How has bitcoin done over the past year?
  topic: bitcoin-price
  alone: true
  beginner: |-
    {{#best}}{{best}} did best.{{/best}} This is from {{start}} to {{end}}. {{#lines}}{{Name}} went **{{move}}**, from {{first}} to {{last}}. {{/lines}}

    Pick other dates and the result can flip. The past does not tell you what comes next.
  intermediate: |-
    {{#best}}{{best}} came out ahead.{{/best}} Between {{start}} and {{end}}: {{#lines}}{{name}} is **{{move}}** at {{last}}, having started at {{first}}, with a worst fall of {{worstFall}}; {{/lines}}all in {{currency}}.

    The result depends heavily on the start date, so try other ranges in [Compare](screen:compare). Read each return beside its worst [fall](topic:drawdown).
  advanced: |-
    {{#best}}{{best}} outperformed.{{/best}} {{currency}} price returns, {{start}} to {{end}}: {{#lines}}{{name}} **{{move}}** ({{first}} → {{last}}, maximum drawdown {{worstFall}}); {{/lines}}no dividends.

    They use daily closes with closed days carried forward, are not risk-adjusted, and are sensitive to the start date. [Compare](screen:compare) plots other ranges.

chart:
  topic: candlesticks
  beginner: The price is **{{move}}** on this chart. It went from {{open}} to {{close}} since {{start}}. Its low was **{{low}}**, and its high was **{{high}}**.
  intermediate: Since {{start}} bitcoin is **{{move}}**, opening at {{open}} and now at {{close}}. The low of **{{low}}** came on {{lowDate}}, and the high of **{{high}}** on {{highDate}}.
  advanced: "The range from {{start}} is **{{move}}**: base {{open}}, last {{close}}, low **{{low}}** ({{lowDate}}), high **{{high}}** ({{highDate}}), on one venue's candles."

pastHalving:
  question: When was the last halving?
  topic: halving-history
  beginner: '[Halving](topic:halving) number {{number}} was on **{{date}}**. It cut the new coins in each [block](topic:block) from {{before}} to {{after}} BTC. That was block {{height}}.'
  intermediate: On **{{date}}**, {{days}} days ago, [halving](topic:halving) {{number}} took the subsidy from {{before}} down to {{after}} BTC at block {{height}}.
  advanced: Height {{height}} ended subsidy era {{number}} on **{{date}}** (UTC), {{days}} days back, leaving {{after}} BTC a block in place of {{before}}.

# This follows the readings.
cycle:
  question: Where are we in the cycle?
  topic: market-cycles
  beginner: There have been only a few cycles. Nobody knows if the next will look the same.
  intermediate: Four cycles are too few to rely on, and nobody can tell a top or a bottom until later.
  advanced: These measures share one price series and four samples, so they cannot time a turn.
