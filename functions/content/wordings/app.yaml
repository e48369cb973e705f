# How holders, courses and the cards that the phone fills in are worded.

unknown:
  alone: true
  beginner: I can't find that. Try asking in other words.
  intermediate: That isn't in Satlight's material, so please rephrase it.
  advanced: No record has that id.

holders:
  question: Who holds how much bitcoin?
  topic: whales
  alone: true
  beginner: |-
    {{^kind}}The most is thought to belong to [Satoshi](topic:satoshi-nakamoto), who made Bitcoin. It may be about 1.1 million BTC, but no one is sure. Of the firms and states on our list, {{/kind}}**{{subject}}** has the most, with {{amount}} as of {{asOf | day}}. Next come:

    {{#others}}
    - {{name}}: {{amount}}
    {{/others}}

    [Holdings](screen:holdings) has the full list.
  intermediate: |-
    {{^kind}}[Satoshi Nakamoto](topic:satoshi-nakamoto) is believed to be the largest holder, with some 1.1 million BTC, while [ETFs](topic:spot-etf) and exchanges keep large sums for clients. Among companies and countries, {{/kind}}**{{subject}}** leads, reporting {{amount}} on {{asOf | day}}, ahead of:

    {{#others}}
    - {{name}}: {{amount}}
    {{/others}}

    Such figures come from filings and public trackers. See [Holdings](screen:holdings) for the rest.
  advanced: |-
    {{^kind}}Patterns in early blocks attribute roughly 1.1 million BTC to [Satoshi](topic:satoshi-nakamoto), without proof. Leaving out that and custodians such as ETFs, {{/kind}}**{{subject}}** ranks first at {{amount}} ({{asOf | day}}, {{btc | exactOfSupply}} of terminal supply), then:

    {{#others}}
    - {{name}}: {{amount}}
    {{/others}}

    Dates differ by holder, and seized coins may be owed to victims. [Holdings](screen:holdings) gives each source.

holder:
  topic: corporate-treasuries
  alone: true
  followUps: [Who holds the most bitcoin?]
  beginner: '{{subject}} held **{{amount}}** as of {{asOf | day}}. {{#worth}}That is now worth {{worth | largeMoney}}.{{/worth}} [Holdings](screen:holdings) has the full list.'
  intermediate: 'On {{asOf | day}}, {{name}} had **{{amount}}**, or {{btc | exactOfSupply}} of the 21 million{{#worth}}, which comes to {{worth | largeMoney}} at the latest price{{/worth}}. Such figures come from filings and public trackers. See [Holdings](screen:holdings) for others.'
  advanced: '{{name}}: **{{amount}}** ({{asOf | day}}), {{btc | exactOfSupply}} of terminal supply{{#worth}}, {{worth | largeMoney}} at spot{{/worth}}. Disclosures lag, and may not show pledged or lent coins. [Holdings](screen:holdings) gives the source.'

course:
  alone: true
  beginner: |-
    **{{title}}** has these lessons. Tap one to start.

    {{list}}
  intermediate: |-
    The lessons of **{{title}}** can be taken in any order:

    {{list}}
  advanced: |-
    If you already know these, the test in **{{title}}** passes them all:

    {{list}}

portfolio:
  question: How is my portfolio doing?
  topic: satlight-portfolio
  alone: true
  beginner: I can't see what you hold. Your [portfolio](screen:portfolio) stays on your phone, which fills in the card below. Your gain or loss is what your coins are worth now, less what you paid.
  intermediate: I can't see your coins, because your [portfolio](screen:portfolio) never leaves the device. Its card shows unrealised [profit or loss](topic:profit-and-loss), which is today's value less the remaining [cost basis](topic:cost-basis), fees included.
  advanced: The [ledger](screen:portfolio) is local, so I can't see it and the card is computed on the phone. Unrealised P/L = balance × price − remaining [cost basis](topic:cost-basis), by average cost with fees. Realised P/L is kept apart.

nextLesson:
  question: What should I learn next?
  alone: true
  followUps: [Quiz me, What did I get wrong?]
  beginner: Here is a good next step. Your phone picked it from what you have done so far.
  intermediate: This follows on from your progress, which stays on your phone.
  advanced: The device chooses this from your path, passes and due reviews, none of which is sent to me.

quizMe:
  question: Quiz me
  alone: true
  followUps: [What did I get wrong?, What should I learn next?]
  beginner: Let's try a few questions. They are free, and you can't fail.
  intermediate: Here is a short quiz. Each answer counts as review, and takes no message.
  advanced: These come from the lesson banks, and each result updates your review schedule.

mistakes:
  question: What did I get wrong?
  alone: true
  followUps: [Quiz me, What should I learn next?]
  beginner: Here is what you missed. It helps to try those once more.
  intermediate: These are your recent misses, filled in on your phone.
  advanced: The list is built on the device, from questions whose last answer was wrong.

brief:
  question: What did I miss?
  alone: true
  followUps: [What's in the news?, Why did the price move today?]
  beginner: Here is what changed since you last looked.
  intermediate: This brief covers the time you were away, with the unusual first.
  advanced: Changes over the interval follow, ranked by rarity, with no cause implied.

alert:
  questions:
    price: Alert me at a price
    move: Alert me to a big move
    fees: Alert me when fees are low
    sentiment: Alert me when the mood changes
    rsi: Alert me at an RSI level
    high: Alert me to a new record
  alone: true
  beginner: 'I can let you know when this happens: **{{when}}**. Tap the button below to set it up.'
  intermediate: 'Confirm the card to get an alert: **{{when}}**. You can change it first.'
  advanced: 'Proposed trigger, checked each minute once you confirm it: **{{when}}**. It places no order.'

versus:
  question: How do these two differ?
  beginner: "Here is what each one means.\n\n{{list}}"
  intermediate: "Side by side:\n\n{{list}}"
  advanced: "By definition:\n\n{{list}}"
