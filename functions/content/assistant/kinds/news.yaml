# Someone asks for the news.
cues:
  - (news|headline|top stories|latest stories|any stories|top story|(biggest|current|recent|today) (bitcoin|) story)
  - (what|anything) (did|have|) i (miss|missed)
  - (catch me up|fill me in|bring me up to (speed|date)|brief me)
  - (what is|anything) (new|happening|going on|the latest) (today|lately|this week|right now|(in|with|on) (the|) (bitcoin|crypto) (world|land|) (today|lately|this week|right now|)|) <end>
  - (what|anything|things) (<word>|) (happen|happened) (in bitcoin|in crypto|) (today|overnight|this morning|this week|yesterday|while i)
  - anything (big|important|interesting|major|notable) + <now>
  - (something|anything|what) ... (got|was|been|just) announced
  - (media|press) ... (leading|saying|covering|reporting)
  - anything i (should|need to) know
  - (any gossip|crossed the (tape|wire)|on the wires|in the (papers|press|media))
unless:
  - (saw|heard|read|seen) (it|) (on|in) the news
  - (news|headline) (says|said) <word> <word>
  - <lead> (why|how (do|does)) + (news|headline)
  - sell the news
  - (good|bad|fake) news
  - (does|do|can|how) ... news ... (affect|move|impact|drive)
  - (genesis|white paper|first block|newspaper|times headline)
  - where (does|do) + news
  - latest (number|figure|reading|value)

phrases:
  price: [(price|move|tape|market|briefing|recap|miss|catch me up|update me|happening|going on)]
  onASubject:
    - (news|headline|stories) (on|about|regarding|from|for)
    - <lead> (any|latest|what is the (latest|)|) <word> (<word>|) (news|headline) (today|lately|this week|) <end>
  # What is left without these words is the subject of the news that is wanted.
  general:
    - (news|headline|story|stories|top|big|biggest|main|recent|new|newest|important|interesting|major|anything|give|show|summarise|summarize|summary|bitcoin|crypto|market|world|day|<now>|<number>)

likelyFrom: 0.55

wording:
  latest: 'These are the latest headlines:'
  matching: 'These recent headlines mention it:'
  noneMatching: 'No recent headline mentions that. These are the latest:'
  more: I see only the titles, so open a story for the details. There are more in [News](screen:news).

followUps: [Why did the price move today?, What is the market's mood?]

examples:
  - What's in the news today?
  - any etf headlines
  - catch me up
  - any news
  - whats happening in bitcoin today
  - top headlines
  - anything big happen overnight
  - what's everyone talking about today
  - whats the latest
  - any new developments
  - morning briefing please
  - what are the big stories
  - anything i need to know today
  - what's the media saying
  - any announcements lately
  - just woke up, update me
  - whats the buzz
  - recap the day for me
  - what's everyone talking about today
  - give me the morning briefing
  - what's the chatter in bitcoin this week
  - anything in the papers about btc
  - been away, what's new
  - three things that happened in bitcoin today
  - tell me one bitcoin story from today
  - what's new in the world of btc
  - give me something current to talk about
  - what's new with bitcoin
