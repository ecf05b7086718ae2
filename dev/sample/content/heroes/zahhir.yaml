lore: |
  It is told, and the teller was there, that a water seller of Sekhra found a lamp, and that Zahhir rose out of it, who had ruined ninety kings by giving them precisely what they asked for. And the water seller wished for a good day’s trade. And somebody, that same morning, stopped the sun; and Zahhir has never been certain that it was not him.

  She sold every drop. Then she came back through the burning streets and made her second wish, which was that he should understand what he had done. It was granted.

  She died without making the third, so he can neither return to the lamp nor leave it behind. He goes about the world offering people wonders and then, in agony, explaining the risks.
skills:
  - name: Third Wish
    icon: skills/zahhir/magic-lamp.jpg
    description: Every third skill that he casts costs no mana and covers a 50% larger area.
  - name: Untold Riches
    icon: skills/zahhir/coins-pile.jpg
    cooldownSec: 5.5
    description: Drops a great weight of gold on an area for 310 magic damage. Each enemy hero hit gains 3 gold.
  - name: Small Print
    icon: skills/zahhir/scroll-unfurled.jpg
    cooldownSec: 13
    description: Heroes of both teams in an area gain 35% movement speed. After 2.5 seconds, the enemies among them are rooted for 1.5 seconds.
  - name: A Palace by Morning
    icon: skills/zahhir/indian-palace.jpg
    cooldownSec: 56
    description: Builds a splendid pavilion with no doors around an area. After 2.5 seconds it falls in for 520 magic damage.
combos:
  - title: Everything you asked for
    steps:
      - Grant Small Print as your first skill of three.
      - Drop Untold Riches where the root catches them.
      - Let Third Wish enlarge A Palace by Morning around their rescuers.
builds:
  - sourceLabel: Glyph, Sekhra Suns
    patch: "2.4"
    itemIds: [rune-slippers, comet-rod, tide-orb, star-crown, hollow-prism, jade-ward]
    emblem: Arcanist
    spell: Sidestep
  - sourceLabel: "Global #3 Zahhir"
    patch: "2.4"
    itemIds: [pilgrim-sandals, ember-tome, rime-staff, star-crown, blight-vial, still-glass]
    emblem: Wayfarer
    spell: Homeward
