lore: |
  From the journal of Lord Pellam, sportsman. Day 3. The Greenvault is magnificent. Villagers beg me not to pursue the tiger, who they say settles their boundary disputes. Day 9. Found tracks. Curiously, they are on top of my own. Day 14. Tethered a goat and sat up all night. In the morning the goat had been untied and I had been given a blanket.

  Day 20. Bearers have left. Rifle has been taken apart and laid out neatly in order of size. Day 22. Fired my pistol at something striped. It was a cub. I missed, thank heaven, but the forest has gone very quiet.

  Day 23, in a larger and much better hand. He was given every chance. Kindly return this to his family. Harim.
skills:
  - name: Long Grass
    icon: skills/harim/high-grass.jpg
    description: His first attack after leaving brush is a 3-meter pounce that deals 150 extra physical damage. Each patch of brush grants this once every 6 seconds.
  - name: Rake
    icon: skills/harim/claw-slashes.jpg
    cooldownSec: 5.5
    description: Slashes for 220 physical damage. The wound bleeds for 30 more with each meter that the target moves in the next 3 seconds.
  - name: Fair Warning
    icon: skills/harim/bestial-fangs.jpg
    cooldownSec: 13
    description: Growls and gains a shield of 280. Enemies still within 3 meters after 1.5 seconds flee in fear for 1 second.
  - name: The Forest Goes Quiet
    icon: skills/harim/jungle.jpg
    cooldownSec: 46
    description: Three patches of tall grass spring up around an enemy hero for 8 seconds. That hero loses all vision shared by their team.
combos:
  - title: Three sides
    steps:
      - Surround the target with The Forest Goes Quiet.
      - Pounce from Long Grass and growl Fair Warning.
      - Rake just before the fear makes them run.
      - Step into the next patch for another Long Grass pounce.
builds:
  - sourceLabel: "Southeast Asia #1 Harim"
    patch: "2.4"
    itemIds: [hunting-knife, steady-greaves, echo-blade, dusk-fang, war-cleaver, last-light]
    emblem: Stalker
    spell: Quarry
  - sourceLabel: Dune, Sekhra Suns
    patch: "2.3"
    itemIds: [beast-totem, iron-sabatons, war-cleaver, feast-horn, cinder-mail, mist-cloak]
    emblem: Duelist
    spell: Quarry
