lore: |
  The Accord that ended the Shade Wars was never written down, because none of the realms trusted another’s ink. Instead it was read aloud, once, to an elephant.

  Mahuta has all nine hundred clauses. She has the one that says quarrels shall be settled five against five, and the one that says the Daystone shall wake the fallen. She has the cough of the Highmarch envoy during clause twelve. She also has every name from the wars themselves, because the widows came afterward and asked whether there was room, and she said that there was.

  Now and then a young king suggests that real armies would be quicker. Mahuta walks to his capital, sits down in the throne room, and begins on the names. No king has lasted past the Bs.
skills:
  - name: Never Forgets
    icon: skills/mahuta/elephant.jpg
    description: Each time an enemy skill hits Mahuta, she takes 2% less damage from that skill for the rest of the match, up to 20%.
  - name: Point of Order
    icon: skills/mahuta/trumpet.jpg
    cooldownSec: 9.5
    description: Trumpets in a cone for 180 magic damage, interrupting dashes and channeled skills.
  - name: Right of Asylum
    icon: skills/mahuta/surrounded-shield.jpg
    cooldownSec: 16
    description: Lifts an ally within 4 meters and sets them down behind her with a shield of 300.
  - name: The Accord
    icon: skills/mahuta/truce.jpg
    cooldownSec: 70
    description: Declares a truce in a circle around her. For 2.5 seconds, no hero inside can deal or take damage.
combos:
  - title: Adjournment
    steps:
      - Declare The Accord as the enemy ultimates come down.
      - Move your weakest ally out with Right of Asylum.
      - Stop the pursuit with Point of Order.
builds:
  - sourceLabel: "Global #3 Mahuta"
    patch: "2.4"
    itemIds: [steady-greaves, mercy-bell, oak-heart, deep-anchor, mist-cloak, tower-shield]
    emblem: Shepherd
    spell: Second Wind
  - sourceLabel: Ibis, Sekhra Suns
    patch: "2.3"
    itemIds: [pilgrim-sandals, rally-banner, mercy-bell, thorn-plate, jade-ward, oak-heart]
    emblem: Bulwark
    spell: Sidestep
