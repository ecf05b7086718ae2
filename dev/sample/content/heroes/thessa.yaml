lore: |
  From the Vael Evening Review: Thessa’s new exhibition is a puzzling departure. Her early work, including Burglar, Startled Burglar and the monumental Five Men with a Net, was praised for a realism that no chisel could match. The present show consists of one small clay bowl. It is lopsided. There is a thumbprint in the rim.

  The artist, interviewed through a curtain, says that it took her six years and is the first thing she has ever actually made. She says the others merely happened to her. She asked whether this critic thought it would hold soup, and the snakes could be heard shushing each other for the answer.

  This critic has been called cruel, and has enjoyed it. It would hold soup. Five stars.
skills:
  - name: Permanent Collection
    icon: skills/thessa/stone-bust.jpg
    description: Enemy minions killed by her skills remain as statues for 8 seconds and block movement. She can keep three.
  - name: Chisel
    icon: skills/thessa/chisel.jpg
    cooldownSec: 4.5
    description: A snake strikes along a line for 230 magic damage. Statues and petrified heroes that it hits spray shards for 170 more.
  - name: Wet Clay
    icon: skills/thessa/painted-pottery.jpg
    cooldownSec: 11
    description: Covers an area in clay for 3 seconds. Enemies in it are slowed by 30% and turn around at half speed.
  - name: Hold That Pose
    icon: skills/thessa/gaze.jpg
    cooldownSec: 50
    description: Lifts her veil after 0.6 seconds. Enemies in the cone take 320 magic damage, and those facing her are petrified for 1.5 seconds.
combos:
  - title: Group portrait
    steps:
      - Spread Wet Clay under enemies who are advancing.
      - Cast Hold That Pose before they can turn.
      - Drive Chisel through as many of them as you can line up.
builds:
  - sourceLabel: Glyph, Sekhra Suns
    patch: "2.4"
    itemIds: [rune-slippers, tide-orb, ember-tome, star-crown, still-glass, hollow-prism]
    emblem: Arcanist
    spell: Sidestep
  - sourceLabel: "Europe #6 Thessa"
    patch: "2.3"
    itemIds: [pilgrim-sandals, rime-staff, blight-vial, comet-rod, hollow-prism, tower-shield]
    emblem: Shepherd
    spell: Hush
