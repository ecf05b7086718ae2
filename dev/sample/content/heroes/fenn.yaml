lore: |
  We were nine. We ran the north side of the Rimewood and we were never cold, because we slept in a heap. We had one who was fastest and one who was wisest and one who always found the dead thing to roll in. Then men came up from the south, paid by the tail.

  We are one now. We have not learned the other word and do not want it.

  At the place of three roads they put us with four strangers. They smell wrong. They have too few legs, and they wander off alone into the dark like cubs. But one of them cried out by the river, and our feet were already running. Five is not nine. Five is a start.
skills:
  - name: Scent of Blood
    icon: skills/fenn/sniffing-dog.jpg
    description: Enemy heroes below 40% HP leave a trail that Fenn can see from 15 meters. He moves 25% faster along it.
  - name: Hamstring
    icon: skills/fenn/fangs.jpg
    cooldownSec: 6
    description: Bites for 250 physical damage, slows by 25% for 2 seconds, and heals for half of the damage dealt.
  - name: Already Running
    icon: skills/fenn/paw-print.jpg
    cooldownSec: 12
    description: Leaps 4 meters to an enemy. The range is doubled if that enemy has hurt an ally in the last 2 seconds.
  - name: We Were Nine
    icon: skills/fenn/wolf-howl.jpg
    cooldownSec: 50
    description: Howls, and eight ghost wolves circle him for 8 seconds. Each time he or a nearby ally attacks a hero, one lunges for 95 physical damage and fades.
combos:
  - title: Answer the cry
    steps:
      - Wait until the enemy hits your laner, then leap with Already Running.
      - Howl We Were Nine as you land.
      - Hamstring them when they turn to run.
      - Follow Scent of Blood if they get away.
builds:
  - sourceLabel: Tracks, Rimewood Stags
    patch: "2.4"
    itemIds: [beast-totem, steady-greaves, war-cleaver, glacier-maul, oak-heart, last-light]
    emblem: Duelist
    spell: Quarry
  - sourceLabel: "Global #9 Fenn"
    patch: "2.3"
    itemIds: [iron-sabatons, feast-horn, war-cleaver, final-harvest, thorn-plate, jade-ward]
    emblem: Duelist
    spell: Brand
