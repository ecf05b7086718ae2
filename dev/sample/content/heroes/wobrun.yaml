lore: |
  Oh, the Second Opinion went down in a gale, with her captain still dealing the cards, and the boats were all stove and the night black as ale, and the shore was nine thousand yards. Then up spoke the bosun, who’d not said a word since the spring of the previous year. He said, “Get on,” and they did, every man, cat and bird, and he swam them to Saltgate pier.

  That is the first of sixty verses. The rest describe what Wobrun ate afterward.

  He finds the song embarrassing and leaves any tavern where it starts, a process that takes until about verse nine. He has never understood the fuss. He was going that way anyhow, and he floats.
skills:
  - name: Blubber
    icon: skills/wobrun/layered-armor.jpg
    description: No single hit can take more than 12% of Wobrun’s max HP.
  - name: Belly Slide
    icon: skills/wobrun/splash.jpg
    cooldownSec: 11
    description: Slides 6 meters, knocking enemies aside for 200 physical damage.
  - name: Tusk Down
    icon: skills/wobrun/ivory-tusks.jpg
    cooldownSec: 8
    description: Drives his tusks into the ground, pinning the nearest enemy hero for 1 second and dealing damage equal to 5% of his max HP.
  - name: Get On
    icon: skills/wobrun/life-buoy.jpg
    cooldownSec: 60
    description: For 5 seconds he moves 40% faster, and up to two allies can climb aboard. Passengers can attack, and he takes all damage aimed at them.
combos:
  - title: Ferry service
    steps:
      - Call Get On beside your marksman.
      - Belly Slide after the enemy with your passenger firing.
      - Hold the slowest one with Tusk Down.
builds:
  - sourceLabel: Limpet, Saltgate Gulls
    patch: "2.4"
    itemIds: [iron-sabatons, oak-heart, rally-banner, deep-anchor, mist-cloak, thorn-plate]
    emblem: Bulwark
    spell: Tailwind
  - sourceLabel: "Global #20 Wobrun"
    patch: "2.2"
    itemIds: [steady-greaves, spring-flask, oak-heart, cinder-mail, tower-shield, last-light]
    emblem: Bulwark
    spell: Second Wind
