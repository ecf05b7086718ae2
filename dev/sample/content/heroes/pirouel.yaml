lore: |
  Act five. A theater in Vael. The house has been empty for years. Enter PIROUEL, who was once a company of two, and who wears half of each mask.

  PIROUEL, laughing: She is only late. PIROUEL, weeping: She went to the Countess’s party. LAUGHING: For one dance, she said, and back by the second act. WEEPING: And so we have been covering her lines. LAUGHING: We do her rather well. WEEPING: We do her so well that I forget which of us she was. A pause. LAUGHING: One of us is the one who waited, surely? WEEPING: Surely.

  They look toward the door. It does not open. The play cannot end without her, and so, bowing to nobody, they begin again from the top, this time with more fighting.
skills:
  - name: Quick Change
    icon: skills/pirouel/drama-masks.jpg
    description: Every cast switches between Comedy and Tragedy. Hitting an enemy with both masks within 3 seconds deals 160 extra magic damage.
  - name: Roses and Cabbages
    icon: skills/pirouel/rose.jpg
    cooldownSec: 4
    description: In Comedy, throws a cabbage that bounces among three enemies for 170 magic damage each. In Tragedy, throws a rose that pierces one for 290.
  - name: Stage Door
    icon: skills/pirouel/floor-hatch.jpg
    cooldownSec: 9.5
    description: In Comedy, Pirouel drops through a trapdoor and comes up 4 meters away. In Tragedy, the trapdoor takes an enemy instead.
  - name: Curtain
    icon: skills/pirouel/theater-curtains.jpg
    cooldownSec: 47
    description: A curtain sweeps across 8 meters. In Comedy, it hides the allies that it passes for 2.5 seconds. In Tragedy, it deals 480 magic damage and drags enemies along.
combos:
  - title: Everybody dies
    steps:
      - Begin in Tragedy and bring the target closer with Stage Door.
      - Throw the cabbage from Roses and Cabbages.
      - Back in Tragedy, drag them to your team with Curtain.
  - title: Everybody gets married
    steps:
      - Begin in Comedy and hide your team with Curtain.
      - Throw the rose from Roses and Cabbages as they close in.
      - Exit through Stage Door.
builds:
  - sourceLabel: Moth, Vael Nocturne
    patch: "2.4"
    itemIds: [rune-slippers, tide-orb, comet-rod, star-crown, hollow-prism, last-light]
    emblem: Arcanist
    spell: Brand
  - sourceLabel: "Global #2 Pirouel"
    patch: "2.3"
    itemIds: [pilgrim-sandals, tide-orb, night-chalice, rime-staff, star-crown, still-glass]
    emblem: Wayfarer
    spell: Sidestep
