lore: |
  Her mother wrecked forty ships. Her grandmother wrecked a navy. Lys had the finest voice the family had produced in a century, and on the night of her debut she sat on the ancestral rock, watched a herring boat come trustingly out of the fog, and sang, “Left a bit.”

  She has been Saltgate’s harbor pilot ever since. No vessel has touched the reef in twelve years. The sailors leave oranges on her rock, and her aunts do not speak to her, which among sirens is considered a mercy.

  She does still know the other song. It sits at the back of her throat like a sneeze. Once a week she goes to Threeways, where nobody stays drowned, and lets it out.
skills:
  - name: Carrying Voice
    icon: skills/lys/musical-notes.jpg
    description: In the river, Lys moves 20% faster and her skills reach 25% farther.
  - name: Safe Passage
    icon: skills/lys/lighthouse.jpg
    cooldownSec: 9
    description: Wraps an ally in a current that absorbs 260 damage and carries them 2 meters in the direction they are moving.
  - name: Undertow
    icon: skills/lys/vortex.jpg
    cooldownSec: 12.5
    description: Opens a whirlpool that closes after 0.8 seconds, dealing 190 magic damage and dragging enemies to its center.
  - name: The Other Song
    icon: skills/lys/ship-wreck.jpg
    cooldownSec: 58
    description: Throws her voice to a point. Enemies near it walk toward it for 1.75 seconds, and any who meet a wall take 420 magic damage and are stunned for 1 second.
combos:
  - title: Onto the rocks
    steps:
      - Gather them beside a wall with Undertow.
      - Place The Other Song on the far side of that wall.
      - Send your fighter in with Safe Passage.
builds:
  - sourceLabel: Limpet, Saltgate Gulls
    patch: "2.4"
    itemIds: [pilgrim-sandals, tide-orb, scout-lantern, mercy-bell, rime-staff, still-glass]
    emblem: Shepherd
    spell: Sidestep
  - sourceLabel: "Southeast Asia #2 Lys"
    patch: "2.3"
    itemIds: [rune-slippers, tide-orb, comet-rod, rally-banner, hollow-prism, jade-ward]
    emblem: Arcanist
    spell: Hush
