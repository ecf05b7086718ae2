lore: |
  The queens of Sekhra were believed to command the river. Nefra, crowned at fourteen, tried it once in private and then sent for books on hydraulics.

  The court was scandalized. She was seen in a ditch. She sold the funeral barge, the golden sandals and her own half-built tomb, and spent the money on three hundred miles of canal, following the dry bed up into the mountains to find where the river had hidden since the Long Noon. It was in a cave, much reduced, and did not want to come out. She sat with it for a year and showed it the drawings.

  It follows her everywhere now. The people say that this proves the queens command the river, and she has given up explaining.
skills:
  - name: Reservoir
    icon: skills/nefra/amphora.jpg
    description: Healing beyond an ally’s max HP is stored, up to 600, and added to her next heal on an ally below half HP.
  - name: Irrigate
    icon: skills/nefra/aqueduct.jpg
    cooldownSec: 7
    description: Opens a channel to an ally for 4 seconds, healing 65 HP a second. Other allies who touch the channel are healed too.
  - name: Sluice Gate
    icon: skills/nefra/dam.jpg
    cooldownSec: 14
    description: Raises a gate that blocks projectiles for 1.5 seconds, then opens and washes enemies 2 meters back.
  - name: High Water
    icon: skills/nefra/high-tide.jpg
    cooldownSec: 52
    description: A slow, wide flood rolls forward. It heals allies for 480 HP and slows enemies by 45% for 2 seconds.
combos:
  - title: The annual flood
    steps:
      - Fill Reservoir by casting Irrigate on a healthy ally.
      - Block the opening volley with Sluice Gate.
      - Release High Water once your front line is below half HP.
builds:
  - sourceLabel: Ibis, Sekhra Suns
    patch: "2.4"
    itemIds: [pilgrim-sandals, mercy-bell, tide-orb, spring-flask, star-crown, still-glass]
    emblem: Shepherd
    spell: Shake Off
  - sourceLabel: "Global #2 Nefra"
    patch: "2.3"
    itemIds: [steady-greaves, spring-flask, mercy-bell, oak-heart, tower-shield, last-light]
    emblem: Shepherd
    spell: Second Wind
