lore: |
  There was a people who lived in the crowns of the Greenvault and never came down. They had ninety words for rain and a tense for things that happen only in songs. When the Long Noon burned the canopy, they left behind some rope, some flutes, and a parrot.

  Perequé is the last speaker of their language. He does not know what all of it means. He knows that one phrase made children laugh, and one was said at doors, and one, pronounced correctly, splits a tree from top to root.

  Scholars offered him a quiet cage and a dictionary. He chose Threeways, where forty thousand spectators chant whatever a winner shouts. Last season he heard a little girl say the door one to her father. Her accent was terrible. He had to go and sit somewhere.
skills:
  - name: Say It Again
    icon: skills/pereque/echo-ripples.jpg
    description: Each skill repeats 1.5 seconds later from the spot where it was cast, at 50% strength.
  - name: Word for Thunder
    icon: skills/pereque/sonic-shout.jpg
    cooldownSec: 6.5
    description: Shouts along a line for 240 physical damage, applying the effects of his basic attacks.
  - name: Word for Leaving
    icon: skills/pereque/two-feathers.jpg
    cooldownSec: 13
    description: Flutters backward on a gust that pushes nearby enemies 2 meters away.
  - name: Ninety Words for Rain
    icon: skills/pereque/heavy-rain.jpg
    cooldownSec: 40
    description: For 6 seconds, his basic attacks bounce to two more enemies for 60% damage. Its repeat goes to the nearest ally.
combos:
  - title: Call and response
    steps:
      - Aim Word for Thunder so that it reaches past the target.
      - Push them along that line with Word for Leaving.
      - Let Say It Again hit them a second time.
  - title: Chorus
    steps:
      - Stand beside your fighter and begin Ninety Words for Rain.
      - Attack the tank while Say It Again shares the bounces.
      - Finish the back line with Word for Thunder.
builds:
  - sourceLabel: "Latin America #1 Perequé"
    patch: "2.4"
    itemIds: [swift-treads, storm-quiver, giant-bane, gale-edge, red-thirst, jade-ward]
    emblem: Deadeye
    spell: Sidestep
  - sourceLabel: Sparkler, Lantern Nine
    patch: "2.3"
    itemIds: [pilgrim-sandals, echo-blade, barbed-hook, storm-quiver, glacier-maul, siege-bow]
    emblem: Wayfarer
    spell: Tailwind
