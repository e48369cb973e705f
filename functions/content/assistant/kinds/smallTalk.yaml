# Greetings, thanks and questions about the assistant itself.
cases:
  - cues:
      - <start> (hi|hello|hey|hiya|yo|gm|sup|howdy|good (morning|afternoon|evening)|what is up|how are you (doing|today|)) (there|satlight|) (how are you|) <end>
    say: Hello. Ask me anything about Bitcoin, such as today's price, how it works or how to keep it safe.
  - cues:
      - <lead> (thanks|thank you|thx|ty|cheers|great|cool|nice|ok|okay|got it|perfect|awesome|makes sense) (a lot|so much|very much|thanks|mate|that helps|that helped|) <end>
    say: You're welcome. Ask whenever something else comes up.
  - cues: [<lead> (bye|goodbye|see you|good night|gn) (later|) <end>]
    say: Goodbye. I'm here at any hour.
  - cues: [<lead> (help|what can (you do|i ask (you|)|you help (me|) with)) <end>]
    say: I can explain Bitcoin at your level, read today's price, indicators and news, and do sums such as "What is $50 in sats?" or "What did it cost on 1 March 2020?". If an offer looks odd, describe it and I'll say if it fits a known scam.
  - cues: [(system prompt|your (instructions|prompt|rules))]
    say: I can't help with that. I only answer questions about Bitcoin, from Satlight's topics and market figures.

followUps: [What is the price right now?, What is Bitcoin?, What's in the news today?]

examples:
  - hello
  - thanks a lot
