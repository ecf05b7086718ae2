lore: |
  Settle down. This is Introductory Horology, I am Professor Oswin, and some of you have already failed; I have seen the results. Now. The sun stood still for nine days, yet the calendar shows no gap. Where did those days go? Anyone? They did not go anywhere. They were never used. Two hundred and sixteen perfectly good hours, and I found them behind the boiler.

  I have been spending them ever since, a second here and there. Catching a teacup. Unsaying something at a faculty dinner. It took forty years to learn how to run one backward.

  There are thirty-one hours left, and no, you may not have an extension. I am keeping twenty-four of them together. There was a Tuesday, when my wife was alive, on which I went to work.
skills:
  - name: Spare Seconds
    icon: skills/oswin/pocket-watch.jpg
    description: Banks 1 second for every 10 that pass, up to 6. He can cast a basic skill early by paying its remaining cooldown from the bank.
  - name: Pop Quiz
    icon: skills/oswin/alarm-clock.jpg
    cooldownSec: 6
    description: Sets down an alarm clock that rings after 1.5 seconds for 380 magic damage.
  - name: As I Was Saying
    icon: skills/oswin/backward-time.jpg
    cooldownSec: 14
    description: Throws a piece of chalk. The first hero hit takes 140 magic damage and returns to where they stood 2 seconds ago.
  - name: Recess
    icon: skills/oswin/time-trap.jpg
    cooldownSec: 60
    description: Stops time in a circle for 2 seconds. Enemies and projectiles inside are suspended, and all damage dealt to them arrives together when it ends.
combos:
  - title: See me after class
    steps:
      - Set Pop Quiz on the spot that they have just left.
      - Send them back to it with As I Was Saying.
  - title: Final exam
    steps:
      - Catch two or more heroes in Recess.
      - Set a Pop Quiz among them.
      - Empty Spare Seconds to set another.
builds:
  - sourceLabel: Scroll, Highmarch Heralds
    patch: "2.4"
    itemIds: [pilgrim-sandals, tide-orb, comet-rod, star-crown, hollow-prism, still-glass]
    emblem: Arcanist
    spell: Sidestep
  - sourceLabel: "Global #12 Oswin"
    patch: "2.3"
    itemIds: [rune-slippers, tide-orb, rime-staff, blight-vial, star-crown, jade-ward]
    emblem: Arcanist
    spell: Shake Off
