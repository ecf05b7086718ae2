lore: |
  The prophecy was very clear. A child born under the red comet would gather the seven shards of the Sunken Key, learn the three Words of Unbinding, win the trust of the Pale Heron, and so at last open the Door of Ages, behind which the tyrant Ozmund had sat invulnerable for a thousand years.

  Tharsk, who was born on an ordinary Wednesday and was looking for somewhere to get out of the rain, went through the wall next to it.

  He feels bad about this. The chosen one turned up two years later with all seven shards, and had to be given a drink. Since then Tharsk has tried to find out beforehand whether things are impossible, but people use such long words, and by the time they finish he has usually done it.
skills:
  - name: Did Not Know That
    icon: skills/tharsk/muscle-up.jpg
    description: Every 15 seconds, Tharsk fails to notice one slow or root.
  - name: Hit It
    icon: skills/tharsk/battered-axe.jpg
    cooldownSec: 4
    description: Swings his axe in a full circle for 230 physical damage.
  - name: Shortcut
    icon: skills/tharsk/broken-wall.jpg
    cooldownSec: 14
    description: Runs 35% faster for 3 seconds and goes straight through walls. The holes stay open to everyone for 4 seconds.
  - name: Hit It Harder
    icon: skills/tharsk/groundbreaker.jpg
    cooldownSec: 35
    description: Announces what he is about to do, then hits the nearest hero for 450 physical damage, plus 60 for each Hit It that they took in the last 15 seconds.
combos:
  - title: The plan
    steps:
      - Take a Shortcut.
      - Hit It.
      - Hit It again.
      - Hit It Harder.
builds:
  - sourceLabel: "Global #30 Tharsk"
    patch: "2.4"
    itemIds: [steady-greaves, war-cleaver, feast-horn, glacier-maul, oak-heart, last-light]
    emblem: Duelist
    spell: Tailwind
  - sourceLabel: Keel, Saltgate Gulls
    patch: "2.4"
    itemIds: [pilgrim-sandals, dusk-fang, war-cleaver, final-harvest, siege-bow, jade-ward]
    emblem: Stalker
    spell: Brand
