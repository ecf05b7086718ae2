lore: |
  Hush now, lamp, and hush now, wick. Hush, the clock’s unfinished tick. Someone’s coming down the street with folded dark and quiet feet.

  They sing that in Vael, where no child has ever been told that it is bedtime and been able to believe it. Nyxelle is the night that should have fallen there three centuries ago. She arrived at the city gate on time, with all her stars, and was told that the Countess was not receiving.

  She has been getting in by inches ever since: a cellar, a cupboard, the inside of a hat. Each lamp that she pinches out is a little more ground. People take her for something wicked, and she lets them. But she has looked in at the ballroom windows and seen the dancers’ faces, and they are so very tired.
skills:
  - name: By Inches
    icon: skills/nyxelle/eclipse.jpg
    description: Her skills leave pools of darkness for 7 seconds. Pools that touch merge into one and share the newest duration. Enemies inside can see only 3 meters.
  - name: Snuff
    icon: skills/nyxelle/candle-flame.jpg
    cooldownSec: 3
    description: Pinches out the light in a small circle for 170 magic damage.
  - name: All Her Stars
    icon: skills/nyxelle/night-sky.jpg
    cooldownSec: 10
    description: Stars fall in every pool, dealing 140 magic damage plus 50 for each Snuff merged into it, up to 440.
  - name: Bedtime
    icon: skills/nyxelle/night-sleep.jpg
    cooldownSec: 64
    description: After 1 second, every enemy standing in darkness falls asleep for 2.5 seconds. The hit that wakes a sleeper deals 30% more damage.
combos:
  - title: Nightfall
    steps:
      - Join several casts of Snuff across the path to the objective.
      - Call Bedtime when they are too deep to walk out.
      - Wake them all at once with All Her Stars.
builds:
  - sourceLabel: "Global #1 Nyxelle"
    patch: "2.4"
    itemIds: [pilgrim-sandals, tide-orb, rime-staff, star-crown, hollow-prism, still-glass]
    emblem: Arcanist
    spell: Sidestep
  - sourceLabel: Taper, Lantern Nine
    patch: "2.3"
    itemIds: [rune-slippers, tide-orb, comet-rod, star-crown, blight-vial, last-light]
    emblem: Arcanist
    spell: Shake Off
