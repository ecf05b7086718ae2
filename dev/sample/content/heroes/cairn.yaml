lore: |
  Someone crossed the pass and lived. Put down a stone. Someone else came. Saw the stone. Did not get lost. Put down another.

  Long time. Many stones. Each one put down warm, from a hand, with the same thought in it: this way, whoever you are. Enough of one thought in one place, and it starts to think itself.

  Then a night with bad snow. A child, off the path, going wrong. Too far to see the stones. Cairn thought, this way. Child did not hear. Cairn thought it harder. No good. So Cairn got up. Child is old now. Has goats. Cairn is still up. Many people, it turns out, are going the wrong way.
skills:
  - name: One More Stone
    icon: skills/cairn/stone-stack.jpg
    description: An ally who walks past Cairn adds a stone, at most once every 30 seconds each. Every stone gives him 18 max HP for the rest of the match.
  - name: This Way
    icon: skills/cairn/menhir.jpg
    cooldownSec: 15
    description: Sets a marker that gives vision for 40 seconds. Allies walking toward it move 15% faster. He can keep two markers.
  - name: Not That Way
    icon: skills/cairn/stone-wall.jpg
    cooldownSec: 16
    description: Raises a wall 4 meters wide for 3.5 seconds. It blocks both teams and counts as terrain.
  - name: Rockslide
    icon: skills/cairn/falling-rocks.jpg
    cooldownSec: 50
    description: Collapses forward over 7 meters, dealing 380 physical damage and burying enemies for 1.25 seconds. He reassembles at the far end.
combos:
  - title: Close the pass
    steps:
      - Watch a jungle corridor with This Way.
      - When they enter, seal the far end with Not That Way.
      - Fill the corridor with Rockslide.
builds:
  - sourceLabel: Teacup, Mirefold Newts
    patch: "2.4"
    itemIds: [pilgrim-sandals, rally-banner, tower-shield, mist-cloak, deep-anchor, thorn-plate]
    emblem: Wayfarer
    spell: Sidestep
  - sourceLabel: "Global #11 Cairn"
    patch: "2.3"
    itemIds: [iron-sabatons, cinder-mail, jade-ward, tower-shield, oak-heart, spring-flask]
    emblem: Bulwark
    spell: Hold Fast
