lore: |
  It was evening in Vael. It’s always evening in Vael; that’s what keeps me in business. I deal in last words. People leave them lying around, and I have the kind of throat that can carry a voice home without spilling.

  Widows mostly. They pay two crowns, I put up the hood, and for a few seconds he’s in the room again. If what he really said was “that ladder looks fine,” I improve it. If trade is slow, there are other clients, who want somebody’s last words brought forward.

  The trouble is that they stay in. I have six hundred of them now, and some nights I go through the whole drawer looking for the voice I came with. It’ll turn up. I’m told there’s one occasion when it’s bound to.
skills:
  - name: Eavesdrop
    icon: skills/corvo/human-ear.jpg
    description: Corvo can see the skill cooldowns of enemies within 7 meters. He deals 6% more damage to them for each skill that is not ready.
  - name: Black Quills
    icon: skills/corvo/thrown-daggers.jpg
    cooldownSec: 4.5
    description: Throws three quills in a fan for 120 physical damage each. At close range, all three can hit one target.
  - name: As the Crow Flies
    icon: skills/corvo/crow-dive.jpg
    cooldownSec: 12
    description: Scatters into crows and reforms 5 meters away, ignoring anything in between.
  - name: Last Words
    icon: skills/corvo/raven.jpg
    cooldownSec: 40
    description: Stabs for 460 physical damage and learns the last basic skill that the target used. He can cast it once within 10 seconds.
combos:
  - title: Follow that rabbit
    steps:
      - Close in with As the Crow Flies once Eavesdrop shows that their dash is spent.
      - Fire Black Quills point-blank.
      - Finish with Last Words.
      - Recast Last Words to leave on their own dash.
builds:
  - sourceLabel: Alibi, Vael Nocturne
    patch: "2.4"
    itemIds: [hunting-knife, pilgrim-sandals, dusk-fang, final-harvest, siege-bow, last-light]
    emblem: Stalker
    spell: Quarry
  - sourceLabel: "Europe #1 Corvo"
    patch: "2.4"
    itemIds: [hunting-knife, steady-greaves, war-cleaver, dusk-fang, feast-horn, mist-cloak]
    emblem: Wayfarer
    spell: Quarry
