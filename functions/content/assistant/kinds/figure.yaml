# Someone asks for a live figure. Each figure's own names and cues are in ../figures.yaml.
unless:
  - (<lead> why|who|exchange charge|is bitcoin green <end>|what is a (key|support)|premium|same as|how (do|does) ... work|now what|what now|what happens|what will happen|how (do|can) (i|you)|calculated|after (the|a|each) halving)

phrases:
  # Words that ask for a reading, and so do not make the question about something else.
  reading:
    - (<now>|right|net|spot|bitcoin|market|network|chart|app|how (much|many|far)|where|give|show|say|says|saying|read|number|value|level|figure|score|stand|print|quick|exact|total|average|median|typical|estimate|recommended|going rate|last|most recent|yesterday|percent|daily|weekly|hourly|day|week|hour|h|d|<number>|timeframe|candle|line|indicator|zone|territory|still|yet|too|both|each other|agree|confirm|versus|compare|relative|distance|gap|stretched|extended|away|near|close|trading|above|below|over|under|high|low|up|down|rising|falling|only|more|less|higher|lower|band|same|sign|size|rank|last|positive|negative|bullish|bearish|cheap|expensive|full|empty|cross|crossed|flipped|need|want|usd|dollar|eur|euro|gbp|pound|yen|cad|aud|eh|s)
  definition:
    - <lead> what (is|are) (the|) (mempool|ta|technical analysis|histogram|signal line|fear and greed index|golden cross|death cross) <end>
    - what is (that|this|it) <end>
  purpose:
    - (what is ... for|measure|mean|any good|reliable|useful|work) <end>
  request: [(give me|show me|pull up|read me|need the|quote me)]
  thePrice: [(price|bitcoin|worth|cost|24)]
  contrast: [(versus|which)]
  bareDefinition: [<lead> what (is|are)]
  particular: [(the|bitcoin|its|our|today)]
  # These ask for the figure of whatever the thread was about.
  itsReading:
    - <now>
    - how (high|low|much|big|full|busy) is (it|that)
    - is (it|that|this) (up or down|up|down|high|low|good|bad|a lot|normal|bullish|bearish|cheap|expensive) <end>
    - when is the next (one|) <end>
    - (and|about) the next (one|) <end>
    - how (long|many (day|block)) (until|to go|left|away)
    - where is it
    - (which|what) (one|band|zone) are we
    - (more|less|higher|lower) than yesterday
    - was it (higher|lower)
    - how far (are we|is it|below|off)
    - (up|down|higher|lower|better|worse|change|compare) ... (yesterday|last week|this morning|earlier)

wording:
  together:
    beginner: These describe what has happened, and not what comes next.
    intermediate: Readings that point the same way describe a firmer trend, and mixed ones a pause. None of them predicts the price.
    advanced: Figures drawn from the same prices are not independent, so their agreement confirms less than it seems to. All of them lag.

examples:
  - What is the price right now?
  - rsi on the 4h
  - how are people feeling about the market today
  - when is the next halving
  - are fees high at the moment
  - Where is the 200-day average?
