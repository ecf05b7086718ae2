lore: |
  I was born a princess of the Lantern Isles and cursed by a jealous aunt. No, you’re right, I told you a different one last time. I was a shrine fox who ate so many offerings that the prayers started coming to me. You don’t care for that? Then I was a fisherman’s wife for fifty years, and he knew all along, and used to leave the henhouse unlatched on my birthday. And he got old and I did not, and since then I have found it more comfortable to be several people, none of whom is at home.

  Oh, your face! No, that’s the least true of all. I only tell it to get free drinks.

  His name was Toma. Look behind you; I left some time ago.
skills:
  - name: Unreliable Narrator
    icon: skills/inare/two-shadows.jpg
    description: Her decoys last 5 seconds and copy her movements in mirror image. One that is struck bursts for 180 magic damage.
  - name: Foxfire
    icon: skills/inare/fluffy-flame.jpg
    cooldownSec: 5
    description: Sends a flame to a point for 250 magic damage. Each decoy sends another to the same point for 100.
  - name: Likely Story
    icon: skills/inare/fox-tail.jpg
    cooldownSec: 9.5
    description: Dashes 3 meters while a decoy dashes the opposite way. Cast again to trade places with her farthest decoy.
  - name: Three Versions
    icon: skills/inare/mirror-mirror.jpg
    cooldownSec: 42
    description: Vanishes for 0.5 seconds and reappears beside a hero with two decoys, in a triangle around them. Foxfire resets.
combos:
  - title: All of them true
    steps:
      - Approach with Likely Story, leaving a decoy in safety.
      - Cast Foxfire.
      - Surround them with Three Versions and cast Foxfire again.
      - Recast Likely Story to swap out.
builds:
  - sourceLabel: Kite, Lantern Nine
    patch: "2.4"
    itemIds: [hunting-knife, rune-slippers, star-crown, comet-rod, hollow-prism, still-glass]
    emblem: Stalker
    spell: Quarry
  - sourceLabel: "Global #3 Inaré"
    patch: "2.3"
    itemIds: [rune-slippers, tide-orb, night-chalice, star-crown, hollow-prism, last-light]
    emblem: Arcanist
    spell: Brand
