# Scams in progress that must never be missed, whatever the classifier makes of the message. Each is
# a regular expression over the message in lower case, under the answer to give if no other scam fits.

'topic:fake-support-scam': '\b(support|agent|admin|moderator|caller|someone|somebody|guy|he|she|they|website|site|email)\b[^.?!]{0,30}(?<!never |not |n.t |ever )\b(ask(s|ed|ing)?|wants?|needs?|request(s|ed|ing)?)\b[^.?!]{0,30}\bmy (seed|recovery (phrase|words)|(12|24|twelve)[ -]words?|private key)'
'topic:giveaway-scam': '\bsend\b[^.?!]{0,50}\b(2x|twice)\b[^.?!]{0,20}\bback\b|\bsend\b[^.?!]{0,50}\bback (2x|twice)\b|\b(says|promis\w+|offer\w*)\b[^.?!]{0,20}\b(can|will|to) 2x my\b'
'topic:withdrawal-fee-scam': '\b(pay|send|deposit)\b[^.?!]{0,30}\b(tax|deposit|upfront)\b[^.?!]{0,20}\b(before (they|it) (will )?releases?|to (unlock|release|unfreeze))\b'
'topic:impersonation-scam': '\b(police|irs|hmrc|sheriff|officer|tax office|fbi|caller)\b[^.?!]{0,80}\b(bitcoin|btc|crypto) (atm|machine|kiosk)'
'situation:one-more-fee-to-withdraw': '\b(i.?ve|i|we) (already )?(paid|sent)\b[^.?!]{0,60}\bnow (they|he|she) (want|need|demand|(is |are )?ask)\w* (for )?(even )?(more(?! (id|doc|info|proof|detail|confirm))|another (fee|payment|deposit))\b'
