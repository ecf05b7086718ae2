lore: |
  Thank you, thank you, lovely to be here. I’m from the Tinder Flats, anyone? No, you’d be thinner. It’s so dry back home that the Company charges you for crying. I’m one of six. Well, I was one of six, then there was a bad winter, and now I’m an only child with a glossy coat. Oh, don’t groan. They’d have wanted me to. They were trying to do it first.

  People say, Hekkle, why do you laugh when something dies? Madam, that’s just the noise we make. We make it at weddings. I made it all night when Mother went, sat next to her in the road, couldn’t stop. Drover came by and said, well, somebody’s happy.

  Anyway! Is anybody finishing that? Not the sandwich. The gentleman.
skills:
  - name: Leftovers
    icon: skills/hekkle/bone-gnawer.jpg
    description: Heroes and large monsters leave a bone for 45 seconds, whoever killed them. Eating one heals Hekkle for 8% of her max HP and permanently adds 2 physical attack.
  - name: Setup
    icon: skills/hekkle/foot-trip.jpg
    cooldownSec: 7
    description: Darts at an enemy’s ankles for 170 physical damage, slowing them by 35% for 1.5 seconds.
  - name: Punch Line
    icon: skills/hekkle/jawbone.jpg
    cooldownSec: 6
    description: Bites for 280 physical damage, first destroying any shield on the target.
  - name: Tough Crowd
    icon: skills/hekkle/sharp-smile.jpg
    cooldownSec: 44
    description: Cackles for 5 seconds and gains 50% attack speed. Enemies within 4 meters cannot be healed by their allies. Each bone that she eats adds 2 seconds.
combos:
  - title: A tight five
    steps:
      - Open with Setup.
      - Start Tough Crowd and attack until their support reacts with a shield.
      - Deliver the Punch Line.
      - Eat the Leftovers and move on to the next one.
builds:
  - sourceLabel: Dune, Sekhra Suns
    patch: "2.4"
    itemIds: [hunting-knife, swift-treads, gale-edge, giant-bane, red-thirst, last-light]
    emblem: Duelist
    spell: Quarry
  - sourceLabel: "Global #6 Hekkle"
    patch: "2.3"
    itemIds: [beast-totem, steady-greaves, war-cleaver, glacier-maul, final-harvest, jade-ward]
    emblem: Wayfarer
    spell: Quarry
