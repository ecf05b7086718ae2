lore: |
  The Order of the Open Hand may own nothing, and its brothers must pass on whatever they are given before sundown. Most take this to mean bread. Tamb, a literal man, was once punched by a carter outside Barleymead, and carried the punch sixteen miles in growing anxiety before he met someone who was beating a donkey.

  He has since become a sort of postal service. People give him what they cannot keep: a grief, a fever, a piece of their mind for a cousin in Saltgate. He finds that nearly everything is needed somewhere. A widow’s anger once got a whole village through a flood.

  Only once has he broken the rule. A child he had carried out of a fire kissed him on the ear. He has confessed it many times, but he still has it.
skills:
  - name: Alms Bowl
    icon: skills/brother-tamb/bowl-of-rice.jpg
    description: His bowl collects 30% of the damage that he takes, up to 500. It empties if he goes 8 seconds without being hit.
  - name: Pass It On
    icon: skills/brother-tamb/open-palm.jpg
    cooldownSec: 7
    description: Lays a palm on any hero. An enemy takes 150 physical damage plus the contents of the bowl, and an ally is healed for as much.
  - name: Let Me Carry That
    icon: skills/brother-tamb/knapsack.jpg
    cooldownSec: 14
    description: Hurries 5 meters to an ally or minion, and takes any stun, root or slow from them onto himself at half its duration.
  - name: Before Sundown
    icon: skills/brother-tamb/sunset.jpg
    cooldownSec: 52
    description: Meditates for 2 seconds, taking 50% less damage. Nearby enemies then take 300 physical damage and suffer the longest control effect that he received in the last 6 seconds.
combos:
  - title: Redistribution
    steps:
      - Lift a stun from your carry with Let Me Carry That.
      - Return it to the whole enemy team with Before Sundown.
      - Give the full bowl to whoever needs it with Pass It On.
builds:
  - sourceLabel: "Global #3 Brother Tamb"
    patch: "2.4"
    itemIds: [pilgrim-sandals, war-cleaver, oak-heart, feast-horn, cinder-mail, jade-ward]
    emblem: Duelist
    spell: Hold Fast
  - sourceLabel: Votive, Lantern Nine
    patch: "2.3"
    itemIds: [pilgrim-sandals, spring-flask, oak-heart, mercy-bell, deep-anchor, last-light]
    emblem: Shepherd
    spell: Sidestep
