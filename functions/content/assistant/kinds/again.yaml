# Someone wants the last answer put another way.
phrases:
  simpler:
    - (simpler|simply|simple|simplify|easier|plain english|dumb it down|confused|confusing|lost me|not (understand|get|follow)|huh|what do you mean|what does that mean|too (technical|complicated)|example|analogy|shorter|tldr|layman|normal words)
  deeper:
    - (more|deeper|detail|detailed|elaborate|expand|technical|go on|continue|in depth|advanced|how so|how does (it|that) work|<whyAlone>)
  padding:
    - (explain|say|put|make|give|go|bit|little|lot|terms|words|way|version|still|sorry|first|second|third|language)
  # With "Ask about this", these only point at what the screen showed.
  shown:
    - (chart|graph|lesson|course|story|headline|article|event|term|topic|comparison|compare|versus|screen|number|figure|reading|show|see|look|saying|happen|matter|important|summarise|summarize|summary|sum up|recap|key|main|point|idea|cover|learn|teach|help|bitcoin|hold|held|holdings|right|<now>|<number>|range|period|over)
