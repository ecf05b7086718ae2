lore: |
  When the sun stood still, winter was the first thing to die. By the eighth day of the Long Noon all that remained of it was one icicle, in one cave, in the cupped hands of a forester’s daughter. Sylwen kept it from melting by giving up her own warmth, a breath at a time.

  She has carried it ever since, bound to the tip of an arrow. Where she walks, the snow follows; where she has left, it may be spring. She has heard that spring is lovely.

  Each year the southern realms petition for a shorter winter, and each year she comes to Threeways to refuse them. She does not hate the warm countries. She only remembers what it was like when there was nothing else.
skills:
  - name: Far Sight
    icon: skills/sylwen/eye-target.jpg
    description: Every fourth basic attack marks its target for 3 seconds. Sylwen has 1.5 extra range against a marked enemy and deals 15% more damage to it.
  - name: Rime Shot
    icon: skills/sylwen/frozen-arrow.jpg
    cooldownSec: 7
    description: Fires a piercing arrow that deals 260 physical damage and slows each enemy it hits by 30% for 2 seconds.
  - name: Thin Ice
    icon: skills/sylwen/ice-skate.jpg
    cooldownSec: 11.5
    description: Skates a short distance. Her next basic attack counts as two toward Far Sight.
  - name: Winter Volley
    icon: skills/sylwen/arrow-cluster.jpg
    cooldownSec: 42
    description: Rains arrows on an area for 620 physical damage over 2 seconds. Marked enemies are frozen for 1 second.
combos:
  - title: Freeze and finish
    steps:
      - Attack until Far Sight marks the target.
      - Slow them with Rime Shot.
      - Drop Winter Volley just behind them.
  - title: Turn on a diver
    steps:
      - Keep two attacks stored toward Far Sight.
      - Skate away with Thin Ice and attack once to mark.
      - Cast Winter Volley on the ground you just left.
builds:
  - sourceLabel: "Global #1 Sylwen"
    patch: "2.4"
    itemIds: [swift-treads, gale-edge, red-thirst, siege-bow, jade-ward, last-light]
    emblem: Deadeye
    spell: Sidestep
  - sourceLabel: Flurry, Rimewood Stags
    patch: "2.4"
    itemIds: [swift-treads, gale-edge, storm-quiver, hawk-lens, siege-bow, last-light]
    emblem: Deadeye
    spell: Shake Off
