# A question that is not about Bitcoin.
cues:
  - (weather|recipe|cook|bake|dinner|restaurant|movie|film|song|lyrics|poem|haiku|joke|essay|homework|translate|horoscope|football|soccer|nba|nfl|world cup|super bowl|workout|diet|calories|headache|symptom|medicine|doctor|flight|hotel|holiday|vacation|itinerary|cover letter|resume|python|javascript|sql|excel|netflix|capital of|president of)
  - (apple|nvidia|nvda|amazon|google|microsoft|aapl|tsla|tesla|meta) (stock|shares|share price|earnings)

likelyFrom: 0.6

wording:
  decline: I can't help with that, as I only cover Bitcoin. Ask me about its price, how it works, wallets, scams, charts or history.

followUps: [What is Bitcoin?, What is the price right now?, How do I spot a scam?]

examples:
  - whats the weather in paris
  - who won the world cup
  - write a poem about love
  - how do i lose weight
  - capital of australia
  - best laptop under 1000
  - translate hello to spanish
  - my car wont start
  - what is 17 times 23
  - recommend a show to watch
  - how do i fix a leaking tap
  - who is the president
  - tell me a joke
  - plan a trip to japan
  - what is photosynthesis
  - help me write an email to my boss
  - how do vaccines work
  - what time is it
  - is nvidia stock overvalued
  - i have a headache what should i take
  - how tall is mount everest
  - what's the meaning of life
  - reverse a linked list in java
  - how do i change my gmail password
  - when did ww2 end
  - best way to learn guitar
  - how long to boil an egg
  - price of eggs
  - who should i vote for
  - will it rain tomorrow
  - what was the score last night
  - who is going to win the game
  - what should i eat tonight
  - how far away is the moon
  - explain black holes
  - solve this equation for x
  - summarise this book for me
  - my wifi keeps dropping
  - my printer is offline
  - which phone should i buy
  - how do i train my puppy
  - birthday present ideas for my mum
  - should i break up with him
  - i cant sleep
  - good exercises for back pain
  - how many people live in india
  - who painted the mona lisa
  - write a function that sorts an array
  - my code throws an error
  - how do i center a div
  - cheap flights to rome
  - where is the nearest pizza place
  - how do i make bread
  - what wine goes with fish
  - tell me a bedtime story
  - what caused the fall of rome
  - how do i get a mortgage
  - improve my credit score
  - best car insurance
  - how do i ask for a raise
  - job interview tips
  - how to grow tomatoes
  - get a stain out of a shirt
  - what's a good video game
  - how do i beat this level
  - play some music
  - set an alarm for 7
  - convert 5 miles to km
  - how many ounces in a cup
  - is god real
  - what's your favourite colour
  - why is the sky blue
  - how do planes fly
  - who is the best singer
  - what does my dream mean
  - rules of chess
  - name my cat
  - fix my grammar
  - how old is the earth
  - lottery numbers for tonight
  - latest celebrity gossip
  - how to mine diamonds in minecraft
  - i locked my keys in the car
  - what do whales eat
  - is coffee bad for you
  - make me a meal plan
  - write a wedding speech
  - how do i tie a tie
  - what language do they speak in brazil
  - history of the ottoman empire
