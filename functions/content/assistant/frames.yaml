# The plainest ways to ask about any topic. Each becomes an example for every topic.

# With each of the topic's names.
names: …, what is …

# With its title.
title: >-
  what is a …, what is the …, what are …, define …, explain …, what does … mean, how does … work,
  what does … do, what is … for, what is the purpose of …, what problem does … solve,
  what does … tell you, how do i read …, can you explain … in simple terms

# With the term of an answer such as "What is a nonce?".
terms: …, define …, explain …, what does … mean, what is meant by …, how does … work
