lore: |
  Sunk? Who told you sunk? The Second Opinion was briefly underwater. Eleven years, briefly. I stayed at the wheel throughout, as a captain should, and played cards with the thing that lives at the bottom of the Drowned Stair until it owed me one ship.

  Now, it was a poor loser, and it gave her back on terms. She may sail anywhere at all, excepting on water. So she goes under the fields and comes up where I whistle, and I have been fined by four parishes for what the keel does to turnips.

  They say the Daystone can unmake any bargain. I mean to find out. I should like to be seasick once more before I die.
skills:
  - name: Captain’s Share
    icon: skills/maro/two-coins.jpg
    description: Minions that Maro finishes drop a coin for 4 seconds. Collecting it gives 6 gold and loads his next attack with 70 extra physical damage.
  - name: Loose Cargo
    icon: skills/maro/barrel.jpg
    cooldownSec: 8
    description: Rolls a keg that stops at the first hero it meets. Any hit from Maro detonates it for 310 physical damage and a 40% slow.
  - name: Swing Across
    icon: skills/maro/grapple.jpg
    cooldownSec: 15
    description: Swings in a half circle on a rope from an unseen mast, collecting every coin within 3 meters of his path.
  - name: Broadside
    icon: skills/maro/pirate-cannon.jpg
    cooldownSec: 50
    description: His ship surfaces through the ground behind him and fires 8 cannonballs in parallel lines. Each deals 170 physical damage, and one enemy can be hit by four.
combos:
  - title: All guns
    steps:
      - Roll Loose Cargo into the front line and shoot it.
      - Call Broadside while they are slowed.
      - Swing Across to the flank and pick off survivors.
builds:
  - sourceLabel: Bilge, Saltgate Gulls
    patch: "2.4"
    itemIds: [swift-treads, echo-blade, hawk-lens, red-thirst, siege-bow, last-light]
    emblem: Deadeye
    spell: Sidestep
  - sourceLabel: "Europe #2 Maro"
    patch: "2.4"
    itemIds: [pilgrim-sandals, dusk-fang, echo-blade, war-cleaver, siege-bow, final-harvest]
    emblem: Stalker
    spell: Tailwind
