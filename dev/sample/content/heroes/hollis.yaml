lore: |
  Dear Borrower. Our records show that On Stopping the Sun: A Practical Method was taken from the library of the College of Hours three hundred and four years ago, nine days before a period of unusual weather. It is now overdue.

  The signature on the card is illegible. I have therefore been obliged to compare it with the handwriting of every person old enough to be you. Most of them compete at Threeways, so I have taken a position there. I see very well in the dark, I make no sound when I fly, and I have narrowed it down to four.

  I am not interested in blame. I am interested in the gap on the shelf. The fine stands at 110,960 pence. Yours watchfully, Hollis, Librarian.
skills:
  - name: Night Reading
    icon: skills/hollis/candle-holder.jpg
    description: Hollis sees 25% farther than other heroes, and nothing can reduce his sight range.
  - name: Overdue Notice
    icon: skills/hollis/wax-seal.jpg
    cooldownSec: 8
    description: Pins a notice on an enemy, revealing them for 6 seconds. The next ally to hit them collects a fine of 40 magic damage for each second it was there.
  - name: Silent Wings
    icon: skills/hollis/barn-owl.jpg
    cooldownSec: 17
    description: Glides over terrain for 2.5 seconds and sees into any brush below.
  - name: Quiet Please
    icon: skills/hollis/silence.jpg
    cooldownSec: 45
    description: Silences every enemy in a wide cone for 2 seconds. Anyone interrupted in the middle of a skill also takes 350 magic damage.
combos:
  - title: Final reminder
    steps:
      - Find their jungler with Silent Wings.
      - Attach an Overdue Notice and let the fine grow for five seconds.
      - Cast Quiet Please as your team arrives, so that they cannot dash away.
builds:
  - sourceLabel: Curfew, Vael Nocturne
    patch: "2.4"
    itemIds: [pilgrim-sandals, scout-lantern, tide-orb, rally-banner, mist-cloak, still-glass]
    emblem: Wayfarer
    spell: Sidestep
  - sourceLabel: "Europe #4 Hollis"
    patch: "2.3"
    itemIds: [rune-slippers, scout-lantern, rime-staff, blight-vial, mercy-bell, jade-ward]
    emblem: Shepherd
    spell: Tailwind
