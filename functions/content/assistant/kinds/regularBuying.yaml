# A fixed amount each day, week or month: since a past date, or over a time to come.
cues: [(how (much|many)|total|add up|come to|a year)]

phrases:
  day:
    - <number> (<word>|) (of bitcoin|in bitcoin|into bitcoin|) ((a|per|every|each) day|daily)
    - daily ... <number>
    - $ <number> day
    - how many day (of|at) <number>
  week:
    - <number> (<word>|) (of bitcoin|in bitcoin|into bitcoin|) ((a|per|every|each) week|weekly)
    - weekly ... <number>
    - $ <number> week
    - how many week (of|at) <number>
  month:
    - <number> (<word>|) (of bitcoin|in bitcoin|into bitcoin|) ((a|per|every|each) month|monthly)
    - monthly ... <number>
    - $ <number> (month|mo)
    - how many month (of|at) <number>
  goal:
    [
      (how (long|many (day|week|month|year))|when (will|do|would) i) + (reach|get|hit|own|have|until|stack),
    ]
  past: [(since|had|past|last|ago|would i have (now|today)|been|started|bought|from)]

wording:
  past: This uses each day's closing price and leaves out fees. Buying a fixed amount at set times is called [dollar-cost averaging](topic:dollar-cost-averaging). Its past results do not tell you what comes next.
  future: That is no forecast, since the price will change and fees take a share. You can follow a daily amount in your [plan](screen:plan).

followUps: [What is dollar-cost averaging?, How deep have past falls been?]

examples:
  - $10 a day since 2021, what would I have
  - how much is 25 dollars a week for 2 years
  - 200 a month for 10 years
  - 20 a week for 3 years comes to
  - dca 100 a month since june 2022
  - 5 a day since last year, what would i have
