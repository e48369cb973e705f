# Someone asks for what the assistant cannot see, or what nobody can know yet.
cases:
  - topic: satoshi-nakamoto
    cues:
      - (satoshi|satoshis) (nakamotos|) (private key|seed|password|phone|home|email|real name|birthday)
    say: Nobody knows. Satoshi's identity is unknown, and private keys cannot be looked up or worked out.
  - topic: lost-access
    cues:
      - (what is|what was|tell me|give me|show me|remind me|do you (know|have)|can you (find|recover|see|get)) (of|) my (wallet|) (<secret>|password|pin|passphrase) (phrase|) (again|please|for me|back|) <end>
    say: I don't know it and can't find it, because Satlight never sees your keys or passwords. Never type them into a chat.
  - topic: block-explorer
    cues:
      - (can|could) you (please|) (look up|lookup|check|find|track|trace|see) ... (transaction|payment|address|wallet)
      - (who owns|who is behind|whose is|balance of|how much is in) (this|the|that|) (address|wallet)
      - how (much|many) ... does my <word> (<word>|) (have|own|hold)
    say: I can't look up a person, an address or a payment. Addresses and payments are public in a block explorer, but names are not.
  - cues:
      - (what|how) <will> (the|) (fed|sec|congress|senate|court|government|president|trump|saylor|elon|musk) ... (decide|do|say|rule|vote|announce|tweet)
      - <lead> (will|is) (the|) fed (going to|) (cut|raise|hike)
      - which (exchange|country|company|bank) ... <will> ... (next|first)
      - which (exchange|country|company|bank) is next
    say: Nobody knows that yet, and I can't predict it. I can give you the latest headlines, or explain what has happened so far.

followUps: [What's in the news today?]

examples:
  - what's my seed phrase
  - who owns this address
  - what will the fed decide next week
