lore: |
  When the sun stopped over Sekhra, it was a quarter past eight in Vael, and the Countess Vesper was giving a party. She had promised her guests that it would go on until dark. As the reports came in, of rivers boiling and kingdoms blowing away, she had the orchestra play louder and told the footmen to lock the doors. Nobody was going to die at one of her evenings.

  Nobody has. The rest of the world got its nights and mornings back, but Vael declined them, and the party is now in its three hundred and fourth year. Keeping six hundred guests on their feet takes a great deal of vitality, and she goes out for it personally.

  Some of them have begun asking for their coats. She pretends not to hear.
skills:
  - name: Gracious Hostess
    icon: skills/vesper/wine-glass.jpg
    description: Vesper heals for 18% of the skill damage that she deals to heroes. At full HP, the healing goes to the nearest ally.
  - name: Cutting Remark
    icon: skills/vesper/handheld-fan.jpg
    cooldownSec: 3.5
    description: Snaps her fan open in a short arc for 240 magic damage.
  - name: Mingle
    icon: skills/vesper/moon-bats.jpg
    cooldownSec: 13
    description: Drifts 4 meters as a cloud of bats, dealing 160 magic damage. Each hero that she passes through takes 3 seconds off the cooldown.
  - name: Last Dance
    icon: skills/vesper/large-dress.jpg
    cooldownSec: 44
    description: Takes an enemy hero by the hand and waltzes for 2 seconds, leading them wherever she moves and draining 560 HP as magic damage. A stun or silence ends the dance.
combos:
  - title: May I?
    steps:
      - Mingle through the front line.
      - Greet their carry with a Cutting Remark.
      - Lead them back to your team in the Last Dance.
      - Say goodbye with another Cutting Remark.
builds:
  - sourceLabel: "Global #1 Vesper"
    patch: "2.4"
    itemIds: [rune-slippers, tide-orb, night-chalice, star-crown, hollow-prism, still-glass]
    emblem: Arcanist
    spell: Tailwind
  - sourceLabel: Lamprey, Mirefold Newts
    patch: "2.3"
    itemIds: [steady-greaves, night-chalice, rime-staff, ember-tome, oak-heart, deep-anchor]
    emblem: Duelist
    spell: Sidestep
