lore: |
  The court finds the facts undisputed. On the night in question, Sir Aldric was ordered to hold the west gate of Highmarch against a column approaching from the Ashen Reach. On seeing that the column consisted of families, he asked for the order to be repeated. He was told again to hold the gate. The winch was then cut, to drop it.

  He held the gate. It weighs four tons, and he held it until morning, at a height of about five feet, while six thousand people went underneath.

  The accused maintains that he followed his instructions exactly. The court, having reread them, is obliged to agree. He is nevertheless banished, for being a bad example. The court notes that he is two inches shorter than he was, and asks the gallery to stop cheering.
skills:
  - name: Load Bearing
    icon: skills/aldric/atlas.jpg
    description: Gains 1 physical and magic defense for every 2% of his HP that is missing.
  - name: Pommel Strike
    icon: skills/aldric/sword-hilt.jpg
    cooldownSec: 7
    description: His next attack deals 180 extra physical damage and stuns for 0.6 seconds.
  - name: After You
    icon: skills/aldric/shield-bash.jpg
    cooldownSec: 12
    description: Shoulders forward 4 meters for 160 physical damage. Allies that he passes gain 20% movement speed for 2 seconds.
  - name: Hold the Gate
    icon: skills/aldric/medieval-gate.jpg
    cooldownSec: 55
    description: Lifts a gate 6 meters wide for up to 4 seconds. Allies can pass under it and enemies cannot. When he lets go, it falls for 440 physical damage.
combos:
  - title: Nobody leaves
    steps:
      - Run past the enemy with After You.
      - Stun them with Pommel Strike.
      - Hold the Gate between them and their tower.
builds:
  - sourceLabel: Bastion, Highmarch Heralds
    patch: "2.4"
    itemIds: [iron-sabatons, war-cleaver, cinder-mail, oak-heart, mist-cloak, last-light]
    emblem: Duelist
    spell: Homeward
  - sourceLabel: "Global #15 Aldric"
    patch: "2.2"
    itemIds: [steady-greaves, rally-banner, oak-heart, thorn-plate, jade-ward, deep-anchor]
    emblem: Bulwark
    spell: Hold Fast
