lore: |
  She is the greatest general who ever lived, and she was born two hundred and sixty years after the last war. At nine, Ysmarch refought Cinder Ford with spoons and won it for the other side. At twenty she submitted a plan to conquer the known world in a single summer. The Highmarch staff checked it, found no errors, and put her in charge of parades.

  At forty she took the plan to a young king who seemed interested. She was in the throne room on the day the elephant came and began reciting the dead. The king broke down in the Bs. Ysmarch asked her to go on, and stood at attention for all twelve days.

  Then she burned the plan. She commands tin soldiers now, and knows every one by name, and afterward she mends them.
skills:
  - name: Roll Call
    icon: skills/ysmarch/meeple-army.jpg
    description: Three tin pikemen march with her, each striking for 25% of her physical attack. A fallen one is mended after 12 seconds, or at once if she stands over it.
  - name: Advance
    icon: skills/ysmarch/pikeman.jpg
    cooldownSec: 5
    description: Sends the pikemen to hold a point within 6 meters. Each deals 80 physical damage to enemies in its path.
  - name: Fall Back
    icon: skills/ysmarch/bugle-call.jpg
    cooldownSec: 10
    description: Recalls the pikemen, slowing enemies that they pass by 35%. She gains a shield of 110 for each one that returns.
  - name: Hammer and Anvil
    icon: skills/ysmarch/encirclement.jpg
    cooldownSec: 44
    description: She and the pikemen charge toward each other. Enemies caught between them take 300 physical damage and are stunned for 0.5 seconds per pikeman.
combos:
  - title: Envelopment
    steps:
      - Order an Advance to a point behind the enemy.
      - Circle until they are on the line, then signal Hammer and Anvil.
      - Sound Fall Back for the shield as the stun ends.
builds:
  - sourceLabel: Sprocket, Brasswick Dynamo
    patch: "2.4"
    itemIds: [pilgrim-sandals, war-cleaver, glacier-maul, final-harvest, tower-shield, mist-cloak]
    emblem: Duelist
    spell: Sidestep
  - sourceLabel: "Global #1 Ysmarch"
    patch: "2.3"
    itemIds: [iron-sabatons, war-cleaver, rally-banner, red-thirst, siege-bow, last-light]
    emblem: Wayfarer
    spell: Homeward
