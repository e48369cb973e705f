# How headlines and events are worded.

news:
  question: What's in the news?
  alone: true
  followUps: [Why did the price move today?, What did I miss?]
  beginner: |-
    {{#noMatch}}I found no news on that. {{/noMatch}}{{#matches}}Here is the news on that:{{/matches}}{{^matches}}Here is the latest news:{{/matches}}

    {{list}}

    Tap a story to read it.
  intermediate: |-
    {{#noMatch}}No recent headline mentions that. {{/noMatch}}{{#matches}}These recent headlines mention it:{{/matches}}{{^matches}}These are the latest headlines:{{/matches}}

    {{list}}

    I see only the titles, so open a story for the details. There are more in [News](screen:news).
  advanced: |-
    {{#noMatch}}None of the last 100 titles matches. {{/noMatch}}{{#matches}}Matching headlines{{/matches}}{{^matches}}Headlines{{/matches}}, newest first:

    {{list}}

    These are publishers' claims, unverified, so check primary sources. [News](screen:news) filters by tag.

whyMoved:
  question: Why did the price move today?
  topic: price-drivers
  alone: true
  followUps: [What is the market's mood?]
  beginner: |-
    Nobody can say for sure why it moved. Prices often move with no news at all. {{#list}}This news may or may not be part of it:

    {{list}}{{/list}}
  intermediate: |-
    Nobody can be certain of the cause. Moves of a few percent are ordinary [volatility](topic:volatility), and [ETF flows](topic:etf-flows), interest rates and leverage are the usual things to check. {{#list}}The latest headlines may be unrelated:

    {{list}}{{/list}}
  advanced: |-
    Timing alone cannot establish a cause. Check whether equities moved with it, and whether [open interest](topic:open-interest) fell, which points to [liquidations](topic:liquidation) instead of spot demand. {{#list}}Concurrent headlines, which may be coincidence:

    {{list}}{{/list}}

story:
  topic: price-drivers
  alone: true
  beginner: |-
    I can see only the headline: {{citation}}. Tap it to read the story.

    {{terms}}
  intermediate: |-
    {{citation}} is all that I have, so open it for the details.

    {{terms}}
  advanced: |-
    Only the publisher's title is available here, unverified: {{citation}}.

    {{terms}}

event:
  beginner: '**{{date | day}}.** {{story}} {{#close}}One bitcoin cost {{close | money}} at the end of that day.{{/close}}'
  intermediate: '**{{date | day}}.** {{story}} {{#close}}Bitcoin closed at {{close | money}} on the day.{{/close}}'
  advanced: '**{{date | day}}.** {{story}} {{#close}}The UTC daily candle has a close of {{close | money}}.{{/close}}'
