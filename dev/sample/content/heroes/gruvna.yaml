lore: |
  The horde that came over the Horns in the hungry year was the most feared in history, and historians still argue about why it stopped. Gruvna can tell them. She was its cook. She had been saying for the whole march that nobody really wanted to sack Highmarch, they just hadn’t had a proper breakfast, and at Barleymead she finally got hold of some eggs.

  Forty thousand orcs sat down in a field. Afterward there was a long silence, and the warlord said that he might like to keep bees.

  She now runs the canteen at Threeways, and takes the field between sittings. It is her firm view that every villain on the roster is simply peckish. She will get a hot meal into each of them if she has to knock them down first.
skills:
  - name: Second Helping
    icon: skills/gruvna/hot-meal.jpg
    description: Hitting the same hero with two skills within 4 seconds heals her for 8% of her missing HP.
  - name: Tenderize
    icon: skills/gruvna/flat-hammer.jpg
    cooldownSec: 5.5
    description: Brings down her frying pan for 270 physical damage. Enemies under its center are dazed for 0.4 seconds.
  - name: Season to Taste
    icon: skills/gruvna/salt-shaker.jpg
    cooldownSec: 8
    description: Throws a fistful of pepper for 120 physical damage. One second later the victims sneeze, which interrupts whatever they are doing.
  - name: Flip
    icon: skills/gruvna/fried-eggs.jpg
    cooldownSec: 38
    description: Slides the pan under everyone in front of her and tosses them for 1.2 seconds. They land facing the other way and take 430 physical damage.
combos:
  - title: Done on both sides
    steps:
      - Season to Taste.
      - Tenderize during the sneeze.
      - Flip, and walk around to block the way home.
builds:
  - sourceLabel: Bulrush, Mirefold Newts
    patch: "2.4"
    itemIds: [iron-sabatons, feast-horn, war-cleaver, oak-heart, cinder-mail, mist-cloak]
    emblem: Duelist
    spell: Sidestep
  - sourceLabel: "Latin America #4 Gruvna"
    patch: "2.2"
    itemIds: [pilgrim-sandals, feast-horn, barbed-hook, echo-blade, thorn-plate, last-light]
    emblem: Bulwark
    spell: Second Wind
