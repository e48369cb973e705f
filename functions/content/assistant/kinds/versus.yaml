# Someone asks how two things differ.
cues:
  [
    (before or after|versus|difference|differ|different|compare|compared|same as|same thing|or),
    <lead> (what (is|are|do|does)|explain|define|) <word> and <word> (mean|) <end>,
  ]

phrases:
  comparing: [(versus|difference|differ|compare|same|better|between|use|before|after)]
  withIt: [(it|that|this) (different|differ|compare|the same|versus|before|after)]

examples:
  - MVRV vs NVT
  - what's the difference between segwit and taproot
