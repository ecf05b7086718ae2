lore: |
  In the phalanx your shield is not for you. It covers the man on your left. You are covered by the man on your right. Dorn was taught this at seven and has never had another idea.

  At Cinder Ford, in the last battle of the Shade Wars, four hundred stood in the line. When the messenger came to say that the Accord was signed, he found one. Dorn asked if the message was from his own officer. It was not; his officer was dead. Dorn said that in that case he would stay in formation.

  That was a long time ago, and he has not been relieved, even by old age. He still carries the shield well over to the left. Arrows aimed at his open side are seen to stop, a foot away, with a sound like bronze.
skills:
  - name: The Man on the Right
    icon: skills/dorn/ghost-ally.jpg
    description: An unseen shield blocks one basic attack from a hero every 6 seconds. The nearest ally on Dorn’s left takes 15% less damage.
  - name: Measured Thrust
    icon: skills/dorn/spears.jpg
    cooldownSec: 5
    description: Stabs 3.5 meters over the rim of his shield for 150 physical damage plus 4% of the target’s max HP.
  - name: One Pace Forward
    icon: skills/dorn/roman-shield.jpg
    cooldownSec: 3.5
    description: Advances exactly 1 meter, pushing back everything in front of him by the same distance.
  - name: The Four Hundred
    icon: skills/dorn/rally-the-troops.jpg
    cooldownSec: 65
    description: The line appears on both sides of him for 6 seconds, 10 meters wide. It stops projectiles and copies both of his basic skills.
combos:
  - title: Take the ford
    steps:
      - Form The Four Hundred across the lane.
      - Order One Pace Forward.
      - Follow with Measured Thrust along the whole line.
      - Take One Pace Forward again before they fade.
builds:
  - sourceLabel: Obelisk, Sekhra Suns
    patch: "2.4"
    itemIds: [pilgrim-sandals, war-cleaver, cinder-mail, tower-shield, mist-cloak, oak-heart]
    emblem: Bulwark
    spell: Homeward
  - sourceLabel: Tabard, Highmarch Heralds
    patch: "2.4"
    itemIds: [steady-greaves, rally-banner, deep-anchor, jade-ward, tower-shield, last-light]
    emblem: Bulwark
    spell: Sidestep
