# The editors' changes to the news list. They take effect on the next deploy.

# Stories to show beside those from the feeds. Each looks like this:
#   - title: The headline
#     source: The outlet
#     url: https://example.com/story
#     publishedAt: 2027-01-07T09:00:00Z
#     tags: [ETF] # ETF, Legislation, Institutional, Markets, Mining or Technology
add: []

# Links of stories to keep at the top.
pin: []

# Links of stories never to show.
hide: []
