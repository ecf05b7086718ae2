lore: |
  “Step up, step up! Genuine chips of the Daystone, three for a crown! Dragon’s teeth! Map of the Drowned Stair, barely damp! I am Tibbet, sole proprietor, and I built this business from nothing on the day I found an abandoned boulder and opened a shop on it.”

  “I was asleep,” says the boulder.

  “My junior partner. Four hundred years old and never once paid rent. We go wherever the crowds are, madam, and generally get there after they’ve left, which is why Threeways suits us, as it keeps happening. No, he is not for sale. A duke offered nine thousand once. I thought about it all night, and in the morning I bit the duke.”
skills:
  - name: Division of Labor
    icon: skills/tibbet-and-moss/slingshot.jpg
    description: Tibbet attacks while Moss keeps walking. Their movement speed cannot be slowed below 200, and boots give them half the usual speed.
  - name: Free Sample
    icon: skills/tibbet-and-moss/covered-jar.jpg
    cooldownSec: 8
    description: Lobs a jar of something. Enemies in the splash take 230 physical damage, and allies recover 160 HP.
  - name: Shell Up
    icon: skills/tibbet-and-moss/turtle-shell.jpg
    cooldownSec: 14
    description: Moss withdraws for 2 seconds. Damage from the front is reduced by 50% for the pair and for any ally directly behind them.
  - name: Everything Must Go
    icon: skills/tibbet-and-moss/price-tag.jpg
    cooldownSec: 46
    description: Tibbet hurls 20 pieces of stock across a cone over 3 seconds, for 60 physical damage each. The last is the cash box, which stuns for 1 second.
combos:
  - title: Closing-down sale
    steps:
      - Meet the enemy engage with Shell Up.
      - Drop Free Sample where both teams are tangled.
      - Walk backward through Everything Must Go, saving the cash box for the nearest chaser.
builds:
  - sourceLabel: Duckweed, Mirefold Newts
    patch: "2.4"
    itemIds: [gale-edge, storm-quiver, glacier-maul, giant-bane, red-thirst, jade-ward]
    emblem: Deadeye
    spell: Tailwind
  - sourceLabel: Teacup, Mirefold Newts
    patch: "2.3"
    itemIds: [rally-banner, pilgrim-sandals, glacier-maul, mercy-bell, tower-shield, oak-heart]
    emblem: Shepherd
    spell: Second Wind
