lore: |
  The mason who carved the north roof of Highmarch Cathedral knew that nobody would ever see it from the ground. She did the backs of the ears anyway. She did the pads of the feet, and the ridges inside the mouth, and on her last day, with the scaffold already coming down, she patted him on the head and said, “Keep an eye on things.”

  So he has. He has watched fourteen generations cross the square. He knows who leaves bread on whose step, and who takes the long way home to pass a certain window. For centuries it did not occur to him to do more than drain the gutter.

  Then one night he saw a man follow a girl into Candle Lane. Corbel weighs two tons. He only had to lean.
skills:
  - name: Two Tons
    icon: skills/corbel/weight.jpg
    description: His skills deal extra damage equal to 120% of his physical defense, and he cannot be pushed or pulled.
  - name: Downspout
    icon: skills/corbel/waterfall.jpg
    cooldownSec: 6.5
    description: Spouts gutter water in a line for 150 magic damage, slowing by 30% for 1.5 seconds. He can use it while perched.
  - name: Perch
    icon: skills/corbel/stone-tower.jpg
    cooldownSec: 10
    description: Climbs onto a wall and turns to stone for as long as he likes, recovering 2% of his HP each second. Enemies notice him only within 3 meters.
  - name: Lean
    icon: skills/corbel/heavy-fall.jpg
    cooldownSec: 32
    description: Topples from his perch onto a spot within 5 meters, dealing 420 physical damage and stunning for 1.25 seconds.
combos:
  - title: Falling masonry
    steps:
      - Perch beside the path that their marksman will retreat along.
      - Slow them with Downspout.
      - Lean.
builds:
  - sourceLabel: Halfpenny, Mirefold Newts
    patch: "2.4"
    itemIds: [beast-totem, iron-sabatons, tower-shield, dusk-fang, deep-anchor, mist-cloak]
    emblem: Stalker
    spell: Quarry
  - sourceLabel: "Europe #3 Corbel"
    patch: "2.3"
    itemIds: [beast-totem, iron-sabatons, thorn-plate, cinder-mail, tower-shield, jade-ward]
    emblem: Bulwark
    spell: Quarry
