lore: |
  For ninety years every wheel in Brasswick was turned by a single boiler, and schoolchildren were taught that it ran on ingenuity. Ignar had been hired as an egg. He lay in a brick vault under Ferrule Works, breathing into a pipe, and believed that this was what there was.

  One day a small sweep came down the flue by mistake and asked what time he got off. He asked what off was. The explanation took most of the night.

  The strike lasted four minutes and removed the roof. Ignar has since seen the sky, a cow and the sea, and considers all three to have been unlawfully withheld. He is claiming ninety years of back pay. He does not want to spend it; he just has a feeling that he would like to lie on it.
skills:
  - name: Head of Steam
    icon: skills/ignar/steam.jpg
    description: Each second that an enemy spends in his flames makes them take 8% more damage from him, up to 32%. The effect fades after 3 seconds.
  - name: Furnace Breath
    icon: skills/ignar/dragon-breath.jpg
    cooldownSec: 7
    description: Breathes a cone of fire for up to 3 seconds, dealing 190 magic damage a second. He can walk slowly and turn while breathing.
  - name: Down Tools
    icon: skills/ignar/spiked-tail.jpg
    cooldownSec: 12
    description: Slams his tail for 150 magic damage and knocks adjacent enemies 3 meters away.
  - name: Picket Line
    icon: skills/ignar/fire-wave.jpg
    cooldownSec: 48
    description: Lays a wall of fire 9 meters long for 5 seconds. Enemies who cross it take 450 magic damage and are slowed by 50% for 2 seconds.
combos:
  - title: Industrial action
    steps:
      - Draw the Picket Line behind them.
      - Shove them through it with Down Tools.
      - Use all of Furnace Breath while they are slowed.
builds:
  - sourceLabel: Flywheel, Brasswick Dynamo
    patch: "2.4"
    itemIds: [rune-slippers, rime-staff, ember-tome, star-crown, hollow-prism, jade-ward]
    emblem: Arcanist
    spell: Sidestep
  - sourceLabel: "North America #1 Ignar"
    patch: "2.3"
    itemIds: [steady-greaves, ember-tome, night-chalice, rime-staff, cinder-mail, hollow-prism]
    emblem: Duelist
    spell: Hold Fast
