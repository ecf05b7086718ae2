lore: |
  Two rams met on a bridge too narrow to pass. You know this one: neither would give way, both fell in, and the moral is about compromise.

  Yarrock would like it understood that he did not fall in. He stood on that bridge in the Horns for nineteen years, forehead to forehead with a ram named Ulf, through blizzards and two changes of government. They discussed everything. Kestrane delivered their mail. Then one spring morning he felt the pressure ease, and took a step forward in triumph, and realized that Ulf had died.

  He crossed. There was a field on the other side, much like the one he had left. He has been running into things ever since, as hard as he can, hoping to find something that pushes back like that.
skills:
  - name: Something to Lean On
    icon: skills/yarrock/confrontation.jpg
    description: While he faces an enemy hero who is facing him, he takes 14% less damage from that hero.
  - name: Right of Way
    icon: skills/yarrock/siege-ram.jpg
    cooldownSec: 9
    description: Scrapes a hoof for up to 1.5 seconds, then charges 3 to 7 meters, pushing the first hero ahead of him. Hitting terrain deals 320 physical damage and stuns them for 1 second.
  - name: Sure Footing
    icon: skills/yarrock/hoof.jpg
    cooldownSec: 8.5
    description: Kicks off a nearby wall and lands up to 4 meters away, dealing 180 physical damage.
  - name: Narrow Bridge
    icon: skills/yarrock/rope-bridge.jpg
    cooldownSec: 56
    description: Raises two parallel stone walls around himself and one enemy hero for 4 seconds, open only at the ends. Right of Way resets.
combos:
  - title: No compromise
    steps:
      - Use Sure Footing to get the target between you and a wall.
      - Pin them with Right of Way.
      - Build the Narrow Bridge as the stun ends.
      - Angle the second Right of Way into its side.
builds:
  - sourceLabel: Floe, Rimewood Stags
    patch: "2.4"
    itemIds: [steady-greaves, war-cleaver, cinder-mail, deep-anchor, oak-heart, jade-ward]
    emblem: Bulwark
    spell: Sidestep
  - sourceLabel: "Global #2 Yarrock"
    patch: "2.4"
    itemIds: [pilgrim-sandals, dusk-fang, echo-blade, war-cleaver, tower-shield, last-light]
    emblem: Duelist
    spell: Brand
