# "Ask about this", from a screen that shows a lesson, course, event or story.
wording:
  story: 'I can see only the headline, so open the story for the details:'

spareFollowUps: [What is the price right now?, What's in the news today?]
