lore: |
  Brasswick Constabulary, property found on the prisoner Skiv: nine spoons. Four watches, all showing different times. One doorknob, warm. The mayor’s chain. The mayor’s other chain. A jar labeled “teeth (spare).” Page one of this form.

  Also a deed to a disused pumping station, paid in full; receipts for thirty small beds, thirty small pairs of boots and a weekly order of milk; and a crayon drawing of a goblin, captioned OUR SKIV. Asked about these, the prisoner became distressed and said that they had been planted on him and that he had a reputation to think of.

  Prisoner was placed in cell two at midnight. Property missing from the station as of this morning: the prisoner; the door of cell two.
skills:
  - name: Finders Keepers
    icon: skills/skiv/shiny-purse.jpg
    description: Hitting an enemy hero from behind steals 15 gold. Each hero can be robbed once every 8 seconds.
  - name: Sharpened Spoon
    icon: skills/skiv/spoon.jpg
    cooldownSec: 3.5
    description: Jabs for 190 physical damage, plus 1 for every 5 gold that he has stolen this match.
  - name: Look Over There
    icon: skills/skiv/misdirection.jpg
    cooldownSec: 11
    description: Tosses a doorknob. Enemies near it turn to face the noise for 0.6 seconds, and Skiv is invisible for 2.
  - name: Grand Larceny
    icon: skills/skiv/robber-hand.jpg
    cooldownSec: 48
    description: Tumbles past a hero for 380 physical damage and borrows their most expensive item for 6 seconds.
combos:
  - title: Petty theft
    steps:
      - Throw Look Over There beyond the laner.
      - Jab their back with Sharpened Spoon and leave with the gold.
  - title: The big job
    steps:
      - Approach unseen with Look Over There.
      - Open with Grand Larceny.
      - Land Sharpened Spoon twice before the item goes back.
builds:
  - sourceLabel: "Global #1 Skiv"
    patch: "2.4"
    itemIds: [hunting-knife, pilgrim-sandals, echo-blade, dusk-fang, war-cleaver, final-harvest]
    emblem: Wayfarer
    spell: Quarry
  - sourceLabel: Piston, Brasswick Dynamo
    patch: "2.2"
    itemIds: [hunting-knife, swift-treads, echo-blade, red-thirst, barbed-hook, last-light]
    emblem: Stalker
    spell: Quarry
