lore: |
  House rules of the Pick and Barrel, Deephold, B. Brumm, landlord. No singing before the second pint. No stopping after the fifth. Axes go in the stand provided. Anyone who starts a fight will be put outside, and patrons are reminded that outside is half a mile straight up.

  Miners from the fallen gallery drink free, and so do their families, for good. Members of the Mining Council will find that we are closed.

  The landlord is away on Tuesdays, escorting Mrs. Hedda to her appointments at Threeways. He is only going along to carry the cannonballs. He has combed his beard because it needed combing. Anyone with further remarks on the subject should reread the part about outside.
skills:
  - name: On the Tab
    icon: skills/brumm/tally-mark-5.jpg
    description: Brumm defers 25% of the damage he takes and pays it over the next 5 seconds. A takedown wipes the slate.
  - name: Roll Out the Barrel
    icon: skills/brumm/cellar-barrels.jpg
    cooldownSec: 12
    description: Rides a barrel until it hits a hero or wall. It bursts for 220 magic damage and leaves foam that slows by 35% for 3 seconds.
  - name: You’re Barred
    icon: skills/brumm/boot-kick.jpg
    cooldownSec: 10
    description: Takes an adjacent enemy by the collar and throws them 4 meters over his shoulder.
  - name: Last Orders
    icon: skills/brumm/beer-stein.jpg
    cooldownSec: 48
    description: Bangs his tankard. After 1 second, every enemy within 5 meters staggers toward him for 1.5 seconds, unable to act.
combos:
  - title: Chucking-out time
    steps:
      - Roll Out the Barrel into the middle of them.
      - Call Last Orders while they wade through the foam.
      - When their carry arrives, throw them to your team with You’re Barred.
builds:
  - sourceLabel: "Europe #1 Brumm"
    patch: "2.4"
    itemIds: [steady-greaves, spring-flask, deep-anchor, oak-heart, thorn-plate, mist-cloak]
    emblem: Bulwark
    spell: Sidestep
  - sourceLabel: Antler, Rimewood Stags
    patch: "2.3"
    itemIds: [pilgrim-sandals, scout-lantern, cinder-mail, tower-shield, jade-ward, last-light]
    emblem: Wayfarer
    spell: Hush
