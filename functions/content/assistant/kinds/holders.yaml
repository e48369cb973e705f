# How much bitcoin a company or country holds, and who holds the most.
cues: [how (much|many) + (hold|own|have|has|got), (holdings|stack|stash) <end>]
unless:
  - (times|satoshi|a block|transaction|data|first|sell|sold|buy|bought|lose|lost|mining|hash rate|electricity|tax|user|node|atm|people)

phrases:
  ranking: [(most|biggest|largest|top) + (hold|holder|own|owner|has|have|treasury)]
  company: [(company|companies|corporate|corporation|firm|business)]
  country: [(country|countries|government|nation|state)]

wording:
  more: Such figures come from filings and public trackers, and some are estimates. [Holdings](screen:holdings) has the full list.

followUps: [Which companies hold the most?, Which countries hold the most?]

examples:
  - Which companies hold the most?
  - how much bitcoin does Tesla hold
  - how large is tesla's stack
  - roughly how many coins does el salvador have
