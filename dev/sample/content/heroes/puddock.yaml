lore: |
  Once upon a time a prince was rude to an old woman in a swamp, and she turned him into a frog until such time as he should be kissed. This is usually where the trouble starts.

  But the prince had never before been good at anything, and he was a superb frog. He could jump twenty times his own length. Nobody wanted him to invade anywhere. He sat in warm mud with his eyes sticking out and felt, for the first time, equal to his responsibilities.

  His parents have since offered half the kingdom to whoever kisses him, and the Mirefold is overrun with princesses in waders. Puddock fights at Threeways for a restraining order. He visits the old woman on Sundays, and is very polite, and lives happily, so far.
skills:
  - name: Do Not Kiss
    icon: skills/puddock/lips.jpg
    description: Enemies who hit Puddock from within 2 meters are poisoned and deal 10% less damage for 3 seconds.
  - name: Royal Leap
    icon: skills/puddock/frog.jpg
    cooldownSec: 12
    description: Jumps up to 6 meters and lands for 190 magic damage, slowing enemies by 30% for 1.5 seconds.
  - name: Lily Pad
    icon: skills/puddock/lily-pads.jpg
    cooldownSec: 14
    description: Floats a pad for 8 seconds. The first hero from either team to step on it is bounced 4 meters onward.
  - name: Protective Custody
    icon: skills/puddock/swallower.jpg
    cooldownSec: 55
    description: Swallows an ally for up to 3 seconds, keeping them from all harm. Cast again to spit them up to 6 meters with 30% extra attack speed.
combos:
  - title: The Teacup special
    steps:
      - Take your marksman into Protective Custody as the enemy commits.
      - Royal Leap over their front line.
      - Recast Protective Custody to spit your ally into open ground.
      - Drop a Lily Pad to give them a way out.
builds:
  - sourceLabel: Teacup, Mirefold Newts
    patch: "2.4"
    itemIds: [steady-greaves, rally-banner, oak-heart, mercy-bell, deep-anchor, mist-cloak]
    emblem: Shepherd
    spell: Shake Off
  - sourceLabel: "Latin America #5 Puddock"
    patch: "2.3"
    itemIds: [pilgrim-sandals, spring-flask, blight-vial, cinder-mail, jade-ward, tower-shield]
    emblem: Bulwark
    spell: Sidestep
