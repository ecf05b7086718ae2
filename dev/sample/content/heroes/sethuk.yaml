lore: |
  HERE LIES SETHUK, Overseer of Granaries, who was never late. CURSED BE HE who breaks this seal. May his bread be sand. May his sandals part from him in a public place.

  Below, scratched from the inside: It has been seven centuries and nobody has broken the seal. I may have overdone the curse. Below that: The part about the sandals is negotiable. Below that: There is some quite good jewelry in here. Second passage on the left. I have disarmed the pit.

  Below that, in fresh chalk, on the outside: Queen’s canal came through the wall on Thursday. Met three engineers! Held on to one for slightly too long. Have gone to Threeways, where I am told that people come right up to you. Tomb to let.
skills:
  - name: Well Preserved
    icon: skills/sethuk/egyptian-urns.jpg
    description: Gains 2 max HP for each point of magic power, and takes 6% less damage for each enemy tied to him.
  - name: Warm Handshake
    icon: skills/sethuk/bandage-roll.jpg
    cooldownSec: 3.5
    description: Ties a bandage to an enemy for 8 seconds, dealing 55 magic damage a second. It tears if they get 5 meters away.
  - name: Curse of the Sandals
    icon: skills/sethuk/sandal.jpg
    cooldownSec: 10
    description: Every tied enemy trips, taking 160 magic damage and losing 50% of their speed for 1.5 seconds.
  - name: Do Stay
    icon: skills/sethuk/sarcophagus.jpg
    cooldownSec: 50
    description: Reels in every tied enemy and embraces them for 1.25 seconds, dealing 400 magic damage.
combos:
  - title: A small gathering
    steps:
      - Offer the tank a Warm Handshake.
      - Walk on and give a second Warm Handshake to someone important.
      - Cast Curse of the Sandals when either tries to leave.
      - Insist with Do Stay.
builds:
  - sourceLabel: "Global #2 Sethuk"
    patch: "2.4"
    itemIds: [pilgrim-sandals, tide-orb, rime-staff, star-crown, night-chalice, deep-anchor]
    emblem: Arcanist
    spell: Tailwind
  - sourceLabel: Obelisk, Sekhra Suns
    patch: "2.3"
    itemIds: [iron-sabatons, ember-tome, night-chalice, cinder-mail, mist-cloak, thorn-plate]
    emblem: Bulwark
    spell: Homeward
