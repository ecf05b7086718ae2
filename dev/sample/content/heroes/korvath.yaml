lore: |
  We were advised to open the cellars. We recall it distinctly: the fourth day of the Long Noon, the chamberlain on his knees, the people at the gate asking for shade. We replied that the sun would not dare. We had never been disobeyed, and did not know what it looked like.

  Our kingdom is now called the Ashen Reach. It fits, with room to spare, inside this armor. When we walk, we can hear it shifting: the orchards, the mint, two hundred thousand subjects. They do not reproach us. We would prefer it.

  We go to Threeways and stand in front of whoever is there. It does not matter whom. Someone is asking for shade, and we are very large.
skills:
  - name: Weight of the Crown
    icon: skills/korvath/crenel-crown.jpg
    description: Korvath takes 12% of the damage dealt to allies within 4 meters in their place. This cannot reduce him below 10% HP.
  - name: Cinder Aegis
    icon: skills/korvath/fire-shield.jpg
    cooldownSec: 11
    description: Gains a shield worth 14% of his max HP. If any of it remains after 3 seconds, it explodes for 320 magic damage.
  - name: Royal Progress
    icon: skills/korvath/red-carpet.jpg
    cooldownSec: 13
    description: Marches 5 meters and cannot be stopped, leaving a carpet of ash on which allies move 25% faster.
  - name: Kneel
    icon: skills/korvath/kneeling.jpg
    cooldownSec: 54
    description: Enemies within 4 meters take 360 magic damage and are forced to their knees for 1 second, plus 0.25 seconds for each hero caught.
combos:
  - title: Hold court
    steps:
      - Enter with Royal Progress, laying the carpet for your team.
      - Command three or more enemies to Kneel.
      - Raise Cinder Aegis while they cannot hit it.
builds:
  - sourceLabel: Gasket, Brasswick Dynamo
    patch: "2.4"
    itemIds: [steady-greaves, rally-banner, oak-heart, cinder-mail, mist-cloak, last-light]
    emblem: Bulwark
    spell: Sidestep
  - sourceLabel: "Global #1 Korvath"
    patch: "2.3"
    itemIds: [iron-sabatons, oak-heart, thorn-plate, jade-ward, deep-anchor, tower-shield]
    emblem: Bulwark
    spell: Hold Fast
