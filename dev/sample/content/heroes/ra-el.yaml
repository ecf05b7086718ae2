lore: |
  On the first day that the sun did not move, the priests of Sekhra gave thanks. On the third, the river left. On the sixth, the sand ran like honey. On the ninth, a temple guard who had sworn his life to the sun climbed the tallest obelisk, begged its pardon, and shot it through the heart.

  It staggered, and it set. A splinter fell burning where three roads meet, and is called the Daystone.

  For saving the world they carved his name on every wall, and for breaking his oath they chiseled it off again. The sun has not forgotten him either. Wherever Ra'el stands it is directly overhead, watching. He has come to Threeways to pull out the arrow and apologize.
skills:
  - name: No Shadow
    icon: skills/ra-el/sun.jpg
    description: Gains 3% damage for each second that the enemy team can see him, up to 24%. The bonus is lost the moment he is hidden.
  - name: Sunlance
    icon: skills/ra-el/sun-spear.jpg
    cooldownSec: 5.5
    description: Looses a beam 7 meters long that deals 200 physical damage, or 380 in its final meter.
  - name: Stoop
    icon: skills/ra-el/hawk-emblem.jpg
    cooldownSec: 14
    description: Dives onto an enemy for 290 physical damage. A takedown within 2 seconds resets the cooldown.
  - name: High Noon
    icon: skills/ra-el/eye-of-horus.jpg
    cooldownSec: 60
    description: Stops the sun for 6 seconds. Every enemy hero is revealed, Ra'el gains 2 attack range, and No Shadow is at its maximum.
combos:
  - title: The ninth day
    steps:
      - Cast High Noon once both teams have committed.
      - Catch the back line with the tip of Sunlance.
      - Stoop on the weakest enemy.
      - Use the reset to Stoop again, to a minion if you need a way out.
builds:
  - sourceLabel: "Global #1 Ra'el"
    patch: "2.4"
    itemIds: [swift-treads, dusk-fang, gale-edge, hawk-lens, siege-bow, last-light]
    emblem: Deadeye
    spell: Sidestep
  - sourceLabel: Halfpenny, Mirefold Newts
    patch: "2.4"
    itemIds: [hunting-knife, swift-treads, dusk-fang, echo-blade, final-harvest, jade-ward]
    emblem: Stalker
    spell: Quarry
