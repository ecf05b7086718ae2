lore: |
  Children in the high villages of the Horns play a game. One stands facing the wall and chants: Tuvi, Tuvi, on the snow, how many steps have you to go? The others creep up behind. If she turns and sees them move, they are out. If she feels two taps on the shoulder, she has lost.

  Their grandparents do not care for the game. They remember the tax collectors who came in the famine year and took the seed corn, twelve armed men with a sledge, and how the sledge was found next morning back in the square, fully loaded. The snow around it was perfectly smooth.

  One collector did get down the mountain. He lived to be ninety, always with his back against a wall. He had been tapped once.
skills:
  - name: Smooth Snow
    icon: skills/tuvi/snowing.jpg
    description: Tuvi is invisible to any enemy hero who is facing away from her and more than 2 meters off.
  - name: First Tap
    icon: skills/tuvi/paw-front.jpg
    cooldownSec: 8
    description: Springs to an enemy, deals 180 physical damage and bounces 3 meters away. The target is tagged for 10 seconds.
  - name: Statues
    icon: skills/tuvi/frozen-body.jpg
    cooldownSec: 15
    description: Freezes in place for up to 1 second and takes 70% less damage while she holds still.
  - name: Second Tap
    icon: skills/tuvi/triple-scratches.jpg
    cooldownSec: 28
    description: Leaps up to 7 meters to the tagged enemy for 350 physical damage, plus 45 for each second since First Tap.
combos:
  - title: How many steps
    steps:
      - Creep up under Smooth Snow.
      - Land First Tap and bounce into cover.
      - Wait eight or nine seconds, then strike with Second Tap.
      - Absorb the reply with Statues.
builds:
  - sourceLabel: Tracks, Rimewood Stags
    patch: "2.4"
    itemIds: [hunting-knife, pilgrim-sandals, dusk-fang, echo-blade, final-harvest, siege-bow]
    emblem: Stalker
    spell: Quarry
  - sourceLabel: "North America #2 Tuvi"
    patch: "2.3"
    itemIds: [hunting-knife, swift-treads, dusk-fang, hawk-lens, red-thirst, mist-cloak]
    emblem: Wayfarer
    spell: Quarry
